import { Fragment, useState, type ReactNode } from 'react';
import { useOrganisation, useOrganisations, type ManagedOrganisation } from '../../hooks/useOrganisation';
import { chooseOrganisation } from '../../store/preferences';
import { EmptyState } from '../feedback/EmptyState';
import { Select } from '../primitives/Select';
import { ClubDialog } from './ClubDialog';

/** Draws its content for the current organisation, under a switcher if there are several. A newcomer starts one. */
export function WithOrganisation({ children }: { children: (current: ManagedOrganisation) => ReactNode }): ReactNode {
  const current = useOrganisation();
  const options = useOrganisations().map(({ id, name }) => ({ value: id, label: name }));
  const [isCreating, setCreating] = useState(false);
  return (
    <>
      {options.length > 1 && (
        <Select hideLabel label="Club" options={options} value={current?.id} onChange={chooseOrganisation} />
      )}
      {current ? (
        <Fragment key={current.id}>{children(current)}</Fragment>
      ) : (
        <EmptyState
          icon="groups"
          title="Start with your club"
          message="Events, dressage tests and your website all belong to a club. It takes a name and a time zone."
          action={{ label: 'Create your club', icon: 'add', onPress: () => setCreating(true) }}
        />
      )}
      {isCreating && <ClubDialog onClose={() => setCreating(false)} />}
    </>
  );
}
