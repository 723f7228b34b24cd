import type { ReactNode } from 'react';
import { useMembers } from '../../hooks/website/useClubAdmin';
import { useThemeDraft } from '../../hooks/website/useDraft';
import type { EditableSite } from '../../hooks/website/useEditableSites';
import { useGo } from '../../navigation/useGo';
import { Loaded } from '../feedback/Loaded';
import { Page } from '../layout/Page';
import { IconButton } from '../primitives/IconButton';
import { Segments } from '../primitives/Segments';
import { ContactsForm } from './ContactsForm';
import { DesignForm } from './DesignForm';
import { DocumentList } from './DocumentList';
import { EditorList } from './EditorList';
import { MemberList } from './MemberList';
import { NextSteps } from './NextSteps';
import { PARTS, type Part } from './parts';
import { PictureList } from './PictureList';
import { PostList } from './PostList';
import { ThemeBar, ThemeEditor } from './ThemeEditor';
import { usePanes } from './Workbench';

interface SiteEditorProps {
  site: EditableSite;
  wantedPart: string | undefined;
  /** Chooses among several clubs. */
  switcher: ReactNode;
}

export function SiteEditor({ site: { id, name, slug, isAdmin }, wantedPart, switcher }: SiteEditorProps): ReactNode {
  const go = useGo();
  const panes = usePanes();
  const { read, draft } = useThemeDraft(id);
  const asking = useMembers(id, isAdmin).data?.filter(({ standing }) => standing === 'asked').length;
  const parts = PARTS.filter(({ value }) => isAdmin || value !== 'members').map((tab) => ({
    ...tab,
    count: (tab.value === 'members' && asking) || undefined,
  }));
  const part = parts.find(({ value }) => value === wantedPart)?.value ?? 'design';
  const isTheme = part === 'design' || part === 'contacts';
  const open = (next: Part): void => go.setParams({ orgId: id, part: next });

  return (
    <Page
      title="Website"
      subtitle={name}
      actions={<IconButton icon="language" label="View the site" onPress={() => go.to('ClubSite', { slug })} />}
      scroll={!isTheme}
      footer={
        draft &&
        (isTheme || draft.isUnsaved) && <ThemeBar draft={draft} panes={isTheme ? panes : { ...panes, swap: null }} />
      }
    >
      {switcher}
      <Segments label="Parts of the site" options={parts} value={part} onChange={open} />
      {isTheme && !draft && <Loaded read={read}>{() => null}</Loaded>}
      {isTheme && draft && (
        <ThemeEditor key={part} page={part === 'contacts' ? 'contact' : 'home'} draft={draft} panes={panes}>
          {part === 'design' && <NextSteps orgId={id} theme={draft.mine} onOpen={open} />}
          {part === 'design' ? <DesignForm draft={draft} isAdmin={isAdmin} /> : <ContactsForm draft={draft} />}
        </ThemeEditor>
      )}
      {part === 'pages' && <PostList orgId={id} kind="page" />}
      {part === 'news' && <PostList orgId={id} kind="news" />}
      {part === 'files' && <DocumentList orgId={id} />}
      {part === 'files' && <PictureList orgId={id} />}
      {part === 'members' && <MemberList orgId={id} />}
      {part === 'members' && <EditorList orgId={id} />}
    </Page>
  );
}
