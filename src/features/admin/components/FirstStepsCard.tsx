import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, CheckIcon, Icon } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { FIRST_STEPS, stepsDone, type FirstStep } from '../domain/firstSteps';
import { OrderSheet } from './OrderSheet';
import { CompanySheet, DivisionSheet } from './PlaceSheets';

const WORDS: Record<FirstStep, { title: string; why: string; action: string }> = {
  company: {
    title: 'Create a company',
    why: 'Work orders and their records are filed under it.',
    action: 'Add company',
  },
  division: { title: 'Add a division', why: 'A region, yard or line of work. One is enough.', action: 'Add division' },
  crew: {
    title: 'Invite your crew',
    why: 'Workers record logs, a supervisor approves them, and billing gets the PDFs.',
    action: 'Invite people',
  },
  order: {
    title: 'Create a work order and assign it',
    why: 'It then shows on the phones of the people assigned.',
    action: 'Set up a work order',
  },
};

function StepMark({ number, done }: { number: number; done: boolean }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${number}, ${done ? 'done' : 'to do'}`}
      className={`min-h-8 min-w-8 items-center justify-center self-start rounded-full ${done ? 'bg-success-tint' : 'bg-muted'}`}
    >
      {done ? <Icon glyph={CheckIcon} ink="success" size={18} /> : <AppText variant="label">{number}</AppText>}
    </View>
  );
}

/** Leads a new administrator, one step at a time, to a work order that someone can log on. */
export function FirstStepsCard(): ReactElement | null {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const [open, setOpen] = useState<FirstStep | null>(null);
  const done = stepsDone(roster);
  const next = FIRST_STEPS.find(step => !done[step]);
  const [company] = roster.companies.values();
  const [orderId] = roster.workOrders.keys();
  const close = (): void => setOpen(null);
  const staff = (id: string): void => {
    close();
    navigator.navigate('AdminOrder', { id });
  };
  const begin: Record<FirstStep, () => void> = {
    company: () => setOpen('company'),
    division: () => setOpen('division'),
    crew: () => navigator.navigate('AdminUsers'),
    order: () => (orderId ? staff(orderId) : setOpen('order')),
  };
  if (!next) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        Get ready for the first bore
      </AppText>
      {FIRST_STEPS.map((step, place) => (
        <View key={step} className="flex-row gap-3">
          <StepMark number={place + 1} done={done[step]} />
          <View className="flex-1 gap-1 pt-1">
            <AppText variant={step === next ? 'strong' : 'body'} ink={step === next ? 'foreground' : 'subtle'}>
              {WORDS[step].title}
            </AppText>
            {step === next && (
              <>
                <AppText variant="caption">{WORDS[step].why}</AppText>
                <Button label={WORDS[step].action} className="mt-1 self-start" onPress={begin[step]} />
              </>
            )}
          </View>
        </View>
      ))}
      {open === 'company' && <CompanySheet onClose={close} />}
      {open === 'division' && company && <DivisionSheet company={company} onClose={close} />}
      {open === 'order' && <OrderSheet onClose={close} onSaved={staff} />}
    </Card>
  );
}
