import { useState, type ReactElement } from 'react';
import { Building2Icon, EmptyState, FloatingButton, PlusIcon, SectionLabel } from '../../../components';
import type { Division } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useParams } from '../../../infrastructure/react/routes';
import { ConsoleList } from '../components/ConsoleList';
import { MissingRecord } from '../components/MissingRecord';
import { PlaceCard } from '../components/PlaceCard';
import { CompanySheet, DivisionSheet } from '../components/PlaceSheets';
import { divisionsOf } from '../domain/staffing';

export function CompanyScreen(): ReactElement {
  const { roster } = useSignedIn();
  const company = roster.companies.get(useParams<'AdminCompany'>().id);
  const [editing, setEditing] = useState<'company' | { division?: Division } | null>(null);
  const close = (): void => setEditing(null);
  if (!company) {
    return <MissingRecord title="Company" />;
  }
  return (
    <>
      <ConsoleList
        title="Company"
        rows={divisionsOf(roster, company.id)}
        searchLabel="Search divisions"
        textOf={division => division.name}
        renderRow={division => <PlaceCard kind="divisions" place={division} onEdit={() => setEditing({ division })} />}
        empty={
          <EmptyState
            glyph={Building2Icon}
            title="No divisions yet"
            detail="Add one: every work order belongs to a division."
          />
        }
        floating={<FloatingButton label="Add division" glyph={PlusIcon} onPress={() => setEditing({})} />}
      >
        <PlaceCard kind="companies" place={company} onEdit={() => setEditing('company')} />
        <SectionLabel>Divisions</SectionLabel>
      </ConsoleList>
      {editing === 'company' ? (
        <CompanySheet company={company} onClose={close} />
      ) : (
        editing && <DivisionSheet company={company} division={editing.division} onClose={close} />
      )}
    </>
  );
}
