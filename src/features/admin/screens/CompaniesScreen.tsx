import { useState, type ReactElement } from 'react';
import { Building2Icon, EmptyState, FloatingButton, LinkCard, PlusIcon } from '../../../components';
import type { Company } from '../../../domain/directory';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { ConsoleList } from '../components/ConsoleList';
import { DEACTIVATED } from '../components/Flags';
import { CompanySheet } from '../components/PlaceSheets';
import { divisionsOf } from '../domain/staffing';

export function CompaniesScreen(): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const [adding, setAdding] = useState(false);
  const show = (id: string): void => {
    setAdding(false);
    navigator.navigate('AdminCompany', { id });
  };
  const textOf = (company: Company): string =>
    [company, ...divisionsOf(roster, company.id)].map(({ name }) => name).join(' ');
  return (
    <>
      <ConsoleList
        title="Companies and divisions"
        rows={[...roster.companies.values()]}
        searchLabel="Search companies"
        textOf={textOf}
        renderRow={({ id, name, active }) => (
          <LinkCard title={name} detail={counted(divisionsOf(roster, id).length, 'division')} onPress={() => show(id)}>
            {!active && DEACTIVATED}
          </LinkCard>
        )}
        empty={
          <EmptyState glyph={Building2Icon} title="No companies yet" detail="Add one to file work orders under." />
        }
        floating={<FloatingButton label="Add company" glyph={PlusIcon} onPress={() => setAdding(true)} />}
      />
      {adding && <CompanySheet onClose={() => setAdding(false)} onSaved={show} />}
    </>
  );
}
