import { useState, type ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { RoleSwitcher } from '../../components/layout/RoleSwitcher';
import { ClubDialog } from '../../components/organiser/ClubDialog';
import { EventList } from '../../components/organiser/events/EventList';
import { OfflineDesks } from '../../components/organiser/offlineDesk/OfflineDesks';
import { WithOrganisation } from '../../components/organiser/WithOrganisation';
import { Button } from '../../components/primitives/Button';
import { useIsWide } from '../../components/theme/useTheme';
import { useOrganisation } from '../../hooks/useOrganisation';

export function OrganiserEventsScreen(): ReactNode {
  const current = useOrganisation();
  const isWide = useIsWide();
  const [isAddingClub, setAddingClub] = useState(false);
  return (
    <Page title="Events" subtitle={current?.name}>
      {!isWide && <RoleSwitcher />}
      <OfflineDesks />
      <WithOrganisation>{(organisation) => <EventList organisation={organisation} />}</WithOrganisation>
      {current && (
        <Button
          label="Add another club"
          icon="group-add"
          variant="plain"
          size="small"
          style={{ alignSelf: 'center' }}
          onPress={() => setAddingClub(true)}
        />
      )}
      {isAddingClub && <ClubDialog onClose={() => setAddingClub(false)} />}
    </Page>
  );
}
