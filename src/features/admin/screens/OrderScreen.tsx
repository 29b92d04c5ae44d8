import type { ReactElement } from 'react';
import {
  Button,
  Card,
  CheckRow,
  DISCARD_TITLE,
  DiscardAnswers,
  EmptyState,
  FormEnd,
  SectionLabel,
  Sheet,
  UsersIcon,
} from '../../../components';
import { ROLE_LABELS } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator, useParams } from '../../../infrastructure/react/routes';
import { useDiscardQuestion } from '../../../infrastructure/react/useDiscardQuestion';
import { ConsoleList } from '../components/ConsoleList';
import { MissingRecord } from '../components/MissingRecord';
import { OrderSummary } from '../components/OrderSummary';
import type { CrewMember } from '../domain/staffing';
import { useCrewPicker } from '../hooks/useCrewPicker';

export function OrderScreen(): ReactElement {
  const { id } = useParams<'AdminOrder'>();
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const crew = useCrewPicker(id);
  const { answers } = useDiscardQuestion(crew.dirty);
  const order = roster.order(id);
  if (!order) {
    return <MissingRecord title="Work order" />;
  }
  const detailOf = ({ role, division_id, active }: CrewMember): string =>
    [ROLE_LABELS[role], roster.divisions.get(division_id ?? '')?.name, !active && 'Disabled']
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <ConsoleList
        title="Work order"
        rows={crew.candidates}
        searchLabel="Search people"
        textOf={person => `${person.full_name} ${person.email} ${detailOf(person)}`}
        renderRow={person => (
          <Card className="px-4 py-1">
            <CheckRow
              label={person.full_name}
              detail={detailOf(person)}
              selected={crew.isOn(person.id)}
              onPress={() => crew.toggle(person.id)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            glyph={UsersIcon}
            title="Nobody to assign yet"
            detail="Invite workers, supervisors and billing first."
          >
            <Button label="Invite people" onPress={() => navigator.navigate('AdminUsers')} />
          </EmptyState>
        }
        footer={crew.dirty || crew.busy ? <FormEnd form={crew} label="Save assignments" /> : undefined}
      >
        <OrderSummary order={order} />
        <SectionLabel>{`Crew · ${roster.assignmentsOn(id).length} assigned`}</SectionLabel>
      </ConsoleList>
      {answers && (
        <Sheet title={DISCARD_TITLE} onClose={answers.keep}>
          <DiscardAnswers {...answers} />
        </Sheet>
      )}
    </>
  );
}
