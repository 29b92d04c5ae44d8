import { createRef } from 'react';
import type { ScrollView, View } from 'react-native';
import type { Unsubscribe } from '../../../domain/ports/platform';

type Measurable = Pick<View, 'measureLayout'>;

/** Room kept for a field's label above it, and for its error or the next row below it. */
const MARGIN = { above: 40, below: 64 };

/** The scrolling part of a form: what is in sight, and bringing a field into it. */
export class Viewport {
  readonly scroller = createRef<ScrollView>();
  readonly content = createRef<View>();
  offset = 0;
  height = 0;
  /** The field with the focus, which stays in sight as the keyboard takes room. */
  followed: Measurable | null = null;
  private readonly listeners = new Set<() => void>();

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  scrolled(offset: number): void {
    this.offset = offset;
    this.listeners.forEach(listener => listener());
  }

  resized(height: number): void {
    this.height = height;
    this.reveal(this.followed);
    this.scrolled(this.offset);
  }

  locate(view: Measurable | null, found: (top: number, height: number) => void): void {
    if (this.content.current) {
      view?.measureLayout(this.content.current, (_left, top, _width, height) => found(top, height));
    }
  }

  /** A frame later, since the change that led here may also add an error line above the view. */
  reveal(view: Measurable | null): void {
    requestAnimationFrame(() => this.scrollTo(view));
  }

  /** Scrolls no further than it must. */
  private scrollTo(view: Measurable | null): void {
    this.locate(view, (top, height) => {
      const spare = Math.max(0, this.height - height);
      const least = top + height + Math.min(MARGIN.below, spare / 2) - this.height;
      const y = Math.max(0, least, Math.min(this.offset, top - Math.min(MARGIN.above, spare / 2)));
      if (this.height > 0 && y !== this.offset) {
        this.scroller.current?.scrollTo({ y, animated: false });
      }
    });
  }
}
