import { useState, type ReactElement, type ReactNode } from 'react';
import type { z } from 'zod';
import { AppText, Button, FormSheet, type ButtonProps } from '../../../components';
import type { ApiCall } from '../../../domain/ports/backendApi';
import { useAction } from '../../../infrastructure/react/useAction';
import { useServerWrite } from '../../../infrastructure/react/useServerWrite';

interface Question<Reply extends z.ZodType> {
  label: string;
  title: string;
  /** What will follow from it. */
  message: string;
  destructive?: boolean;
  call: ApiCall<Reply>;
  /** Shows the reply, for a write that has more to say than "done". */
  renderOutcome?: (reply: z.output<Reply>, close: () => void) => ReactNode;
}

function QuestionSheet<Reply extends z.ZodType>({
  message,
  call,
  renderOutcome,
  ...sheet
}: Question<Reply> & { onClose: () => void }): ReactElement {
  const send = useServerWrite();
  const [shown, setShown] = useState<ReactNode>(null);
  const { run, busy, problem } = useAction(async () => {
    const reply = await send(call);
    return renderOutcome ? setShown(renderOutcome(reply, sheet.onClose)) : sheet.onClose();
  });
  return (
    <FormSheet {...sheet} form={{ submit: run, busy, problem, dirty: false }} outcome={shown}>
      <AppText>{message}</AppText>
    </FormSheet>
  );
}

/** A button for a write that needs no input. It asks first. */
export function WriteButton<Reply extends z.ZodType>({
  spokenLabel,
  ...question
}: Question<Reply> & Pick<ButtonProps, 'spokenLabel'>): ReactElement {
  // The question is kept as it was asked, so a sync cannot turn "Disable" into "Enable" under the user's finger.
  const [asked, setAsked] = useState<Question<Reply> | null>(null);
  return (
    <>
      <Button
        label={question.label}
        spokenLabel={spokenLabel}
        kind={question.destructive ? 'danger' : 'secondary'}
        className="grow"
        onPress={() => setAsked(question)}
      />
      {asked && <QuestionSheet {...asked} onClose={() => setAsked(null)} />}
    </>
  );
}
