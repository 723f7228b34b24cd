import type { SiteLayout } from '@equestrian/core/api/sites';
import type { ReactNode } from 'react';
import type { ThemeEditing } from '../../hooks/website/useDraft';
import { Choices, type Option } from '../primitives/Choices';
import { TextField, type TextFieldProps } from '../primitives/TextField';
import { AddressPanel } from './AddressPanel';
import { ColourFields } from './ColourFields';
import { Panel } from './Panel';
import { PictureField } from './PictureField';

const LAYOUTS: Option<SiteLayout>[] = [
  { value: 'classic', label: 'Classic', description: 'Calm and traditional, with your crest at the top.' },
  { value: 'bold', label: 'Bold', description: 'Big type, a side menu and lots of your colour.' },
];

export function DesignForm({ draft, isAdmin }: { draft: ThemeEditing; isAdmin: boolean }): ReactNode {
  const { keeper, mine, errors, saved } = draft;
  const words = (name: 'tagline' | 'welcome' | 'address'): Omit<TextFieldProps, 'label'> => ({
    value: mine[name],
    error: errors[name],
    onChangeText: (text) => keeper.edit({ [name]: text }),
  });
  return (
    <>
      <Panel icon="palette" title="Colours and layout">
        <ColourFields brand={mine.brand} accent={mine.accent} onChange={(colours) => keeper.edit(colours)} />
        <Choices
          layout="list"
          label="Layout"
          options={LAYOUTS}
          value={mine.layout}
          onChange={(layout) => keeper.edit({ layout })}
        />
      </Panel>
      <Panel icon="photo-library" title="Pictures">
        <PictureField
          label="Logo"
          shape="logo"
          orgId={saved.id}
          id={mine.logoId}
          onChange={(logoId) => keeper.edit({ logoId })}
        />
        <PictureField
          label="Banner"
          hint="A wide photo works best. Photos are resized, and where they were taken is removed."
          shape="photo"
          orgId={saved.id}
          id={mine.bannerId}
          onChange={(bannerId) => keeper.edit({ bannerId })}
        />
      </Panel>
      <Panel icon="notes" title="Home page">
        <TextField label="Tagline" hint="One line under the club’s name." {...words('tagline')} />
        <TextField label="Welcome" hint="Who you are and who can ride with you." multiline {...words('welcome')} />
        <TextField label="Address of the grounds" multiline {...words('address')} />
      </Panel>
      <AddressPanel site={saved} isAdmin={isAdmin} />
    </>
  );
}
