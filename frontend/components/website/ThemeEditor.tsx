import type { PreviewRequest } from '@equestrian/core/api/sitePosts';
import type { SiteTheme } from '@equestrian/core/api/sites';
import type { ReactNode } from 'react';
import { useWrite } from '../../hooks/useWrite';
import type { ThemeEditing } from '../../hooks/website/useDraft';
import { confirm } from '../../store/confirm';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsWide } from '../theme/useTheme';
import { ClashNotice } from './ClashNotice';
import { LivePreview } from './LivePreview';
import { Workbench, type Panes } from './Workbench';

const LABELS: Record<keyof SiteTheme, string> = {
  layout: 'Layout',
  brand: 'Main colour',
  accent: 'Accent colour',
  logoId: 'Logo',
  bannerId: 'Banner',
  tagline: 'Tagline',
  welcome: 'Welcome',
  address: 'Address of the grounds',
  contacts: 'Contacts',
  sponsors: 'Sponsors',
};

const DISCARD = {
  title: 'Discard your changes?',
  message: 'The design, contacts and sponsors go back to what is on the site now.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

interface ThemeProps {
  draft: ThemeEditing;
  panes: Panes;
}

export function ThemeEditor({
  draft,
  panes,
  page,
  children,
}: ThemeProps & Pick<PreviewRequest, 'page'> & { children: ReactNode }): ReactNode {
  const orgId = draft.saved.id;
  return (
    <>
      {draft.theirs && <ClashNotice orgId={orgId} draft={draft} theirs={draft.theirs.theme} labels={LABELS} />}
      <Workbench shown={panes.shown} preview={<LivePreview orgId={orgId} of={{ theme: draft.mine, page }} />}>
        {children}
      </Workbench>
    </>
  );
}

export function ThemeBar({ draft: { keeper, isUnsaved, isOnDevice, theirs, errors }, panes }: ThemeProps): ReactNode {
  const isWide = useIsWide();
  const publish = useWrite(
    async () => {
      const [name, problem] = Object.entries(errors)[0] ?? [];
      if (problem) throw new Error(`${LABELS[name as keyof SiteTheme]}: ${problem}`);
      if (!(await keeper.save()))
        throw new Error(keeper.state.refusal ?? 'Not published yet. Your changes are still here.');
    },
    { success: 'Published. Your site is up to date.' },
  );
  const waiting = isOnDevice ? 'Design changes not published' : 'Not saved: this device is full';
  return (
    <Row grow gap="sm">
      <Text variant="small" colour="muted" aria-live="polite" style={{ flex: 1 }}>
        {isUnsaved ? waiting : 'Your site is up to date'}
      </Text>
      {isUnsaved && (
        <IconButton
          icon="undo"
          label="Discard changes"
          onPress={async () => (await confirm(DISCARD)) && keeper.discard()}
        />
      )}
      {panes.swap}
      <Button
        label={isWide ? 'Publish changes' : 'Publish'}
        busy={publish.busy}
        disabled={!isUnsaved || !!theirs || publish.disabled}
        onPress={() => publish.send()}
      />
    </Row>
  );
}
