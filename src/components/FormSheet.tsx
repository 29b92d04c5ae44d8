import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FormProgress } from '../infrastructure/react/useCheckedForm';
import { useIsOnline } from '../infrastructure/react/useDeviceState';
import { useDiscardQuestion, type DiscardQuestion } from '../infrastructure/react/useDiscardQuestion';
import { AppText } from './AppText';
import { Banner, Problem } from './Banner';
import { Button } from './Button';
import { CloudOffIcon } from './icons';
import { Sheet } from './Sheet';

export const DISCARD_TITLE = 'Discard your changes?';

export function DiscardAnswers({ discard, keep }: NonNullable<DiscardQuestion['answers']>): ReactElement {
  return (
    <>
      <AppText>They have not been saved.</AppText>
      <Button label="Keep editing" onPress={keep} />
      <Button label="Discard" kind="danger" onPress={discard} />
    </>
  );
}

/** Shown while the device is offline, on whatever works only with the server. */
export function NeedsConnection({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="warning" glyph={CloudOffIcon} title="No connection" message={message} />;
}

interface FormEndProps {
  form: FormProgress;
  label: string;
  destructive?: boolean;
}

/** The end of a form that is sent to the server: what stands in its way, and its button. */
export function FormEnd({ form, label, destructive }: FormEndProps): ReactElement {
  return (
    <>
      {form.problem ? (
        <Problem message={form.problem} />
      ) : (
        <NeedsConnection message="This needs a connection. What you enter stays here until then." />
      )}
      <Button label={label} kind={destructive ? 'danger' : 'primary'} busy={form.busy} onPress={form.submit} />
    </>
  );
}

interface FormSheetProps extends FormEndProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes the form's place once it has been sent. */
  outcome?: ReactNode;
}

/** The question and the outcome share the form's sheet, since iOS cannot swap one modal for another at once. */
export function FormSheet({ title, onClose, children, outcome, ...end }: FormSheetProps): ReactElement {
  const { busy, dirty } = end.form;
  const { leave, answers } = useDiscardQuestion(dirty && !busy && !outcome);
  // It stays open during a save, so that a failure is seen.
  const close = (): void => (busy ? undefined : leave(onClose));
  return (
    <Sheet title={answers ? DISCARD_TITLE : title} onClose={answers?.keep ?? close}>
      {answers && <DiscardAnswers {...answers} />}
      {outcome || (
        <View className={answers ? 'hidden' : 'gap-3'}>
          {children}
          <FormEnd {...end} />
        </View>
      )}
    </Sheet>
  );
}
