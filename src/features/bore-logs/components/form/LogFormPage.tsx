import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card, pageColumn, PageFrame, SectionLabel, type PageFrameProps } from '../../../../components';
import type { FormStore } from '../../application/FormStore';
import { FormContext } from '../../hooks/FormContext';
import { useSettledStations } from '../../hooks/useSettledStations';
import { Viewport } from '../../hooks/Viewport';
import { DepthProfileChart } from '../DepthProfileChart';
import { ConduitCard } from './ConduitCard';
import { FootageCard } from './FootageCard';
import { JobCard, type OrderChoice } from './JobCard';
import { KeyBar } from './KeyBar';
import { StationTable } from './StationTable';
import { UndoBar } from './UndoBar';

function LiveProfile(): ReactElement {
  return (
    <Card className="p-2">
      <DepthProfileChart stations={useSettledStations()} />
    </Card>
  );
}

interface LogFormPageProps extends Pick<PageFrameProps, 'title' | 'subtitle' | 'actions'> {
  editor: FormStore;
  orderChoice: OrderChoice;
  /** Stays in sight under the title. */
  alert?: ReactNode;
  /** Above the fields. */
  notices?: ReactNode;
  /** Below the fields: the form's last step. */
  children: ReactNode;
}

/** A bore log's fields, for its author and for a correction alike. */
export function LogFormPage({
  editor,
  orderChoice,
  alert,
  notices,
  children,
  ...frame
}: LogFormPageProps): ReactElement {
  const [open] = useState(() => ({ editor, viewport: new Viewport() }));
  const { viewport } = open;
  return (
    <FormContext value={open}>
      <PageFrame {...frame}>
        {alert}
        <ScrollView
          ref={viewport.scroller}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset.y)}
          onLayout={({ nativeEvent }) => viewport.resized(nativeEvent.layout.height)}
        >
          <View ref={viewport.content} collapsable={false} className={`gap-3 px-4 pb-8 pt-1 ${pageColumn()}`}>
            {notices}
            <JobCard {...orderChoice} />
            <SectionLabel>Stations</SectionLabel>
            <StationTable />
            <LiveProfile />
            <SectionLabel>Conduit</SectionLabel>
            <ConduitCard />
            <SectionLabel>Footage</SectionLabel>
            <FootageCard />
            {children}
          </View>
        </ScrollView>
        <UndoBar />
        <KeyBar />
      </PageFrame>
    </FormContext>
  );
}
