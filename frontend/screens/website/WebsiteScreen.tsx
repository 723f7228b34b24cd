import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { WithOrganisation } from '../../components/organiser/WithOrganisation';
import { Select } from '../../components/primitives/Select';
import { SiteEditor } from '../../components/website/SiteEditor';
import { useEditableSites } from '../../hooks/website/useEditableSites';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import { chooseOrganisation, usePreferences } from '../../store/preferences';

export function WebsiteScreen({ params }: ScreenProps<'Website'>): ReactNode {
  const go = useGo();
  const sites = useEditableSites();
  const current = usePreferences(({ orgId }) => orgId);
  const site = sites.find(({ id }) => id === params?.orgId) ?? sites.find(({ id }) => id === current) ?? sites[0];
  if (!site) {
    return (
      <Page title="Website">
        <WithOrganisation>{() => null}</WithOrganisation>
      </Page>
    );
  }

  function choose(orgId: string): void {
    chooseOrganisation(orgId);
    go.setParams({ orgId });
  }

  const options = sites.map(({ id, name }) => ({ value: id, label: name }));
  const switcher = sites.length > 1 && (
    <Select hideLabel label="Club" options={options} value={site.id} onChange={choose} />
  );
  return <SiteEditor key={site.id} site={site} wantedPart={params?.part} switcher={switcher} />;
}
