import { UPLOAD_SCHEME } from '@equestrian/core/sites/addresses';
import {
  continueList,
  emphasise,
  insertLink,
  insertPicture,
  selectedWords,
  toggleBlock,
  type Typing,
} from '@equestrian/core/sites/formatting';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { usePictureUpload } from '../../hooks/website/useSiteFiles';
import { caretOf, placeCaret } from '../../platform/caret';
import { IconButton } from '../primitives/IconButton';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { DescriptionDialog, LinkDialog } from './InsertDialogs';

const FORMATS = [
  { label: 'Bold', icon: 'format-bold', apply: (typing: Typing) => emphasise(typing, 'bold') },
  { label: 'Italic', icon: 'format-italic', apply: (typing: Typing) => emphasise(typing, 'italic') },
  { label: 'Heading', icon: 'title', apply: (typing: Typing) => toggleBlock(typing, 'heading') },
  { label: 'Bulleted list', icon: 'format-list-bulleted', apply: (typing: Typing) => toggleBlock(typing, 'bullets') },
  { label: 'Numbered list', icon: 'format-list-numbered', apply: (typing: Typing) => toggleBlock(typing, 'numbers') },
] as const;

interface BodyFieldProps {
  orgId: string;
  text: string;
  error?: string;
  onChange: (text: string) => void;
}

/** A post's text, under a toolbar that writes the Markdown. */
export function BodyField({ orgId, text, error, onChange }: BodyFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const reported = useRef({ start: text.length, end: text.length });
  const [formatted, setFormatted] = useState<Typing | null>(null);
  const [inserting, setInserting] = useState<{ words: string } | { pictureId: string } | null>(null);
  const upload = usePictureUpload(orgId);
  const typing = (): Typing => ({ text, ...caretOf(input.current, reported.current) });
  const close = (): void => setInserting(null);

  function apply(result: Typing): void {
    reported.current = { start: result.start, end: result.end };
    onChange(result.text);
    setFormatted(result);
  }

  useEffect(() => {
    if (formatted && input.current) placeCaret(input.current, formatted);
  }, [formatted]);

  function type(next: string): void {
    const continued = continueList({ text, ...reported.current }, next);
    if (continued) apply(continued);
    else onChange(next);
  }

  return (
    <Column gap="xs">
      <Text variant="label">Text</Text>
      <Row wrap gap="xs" role="toolbar" aria-label="Formatting">
        {FORMATS.map((format) => (
          <IconButton
            key={format.label}
            icon={format.icon}
            label={format.label}
            tone="success"
            onPress={() => apply(format.apply(typing()))}
          />
        ))}
        <IconButton
          icon="link"
          label="Insert a link"
          tone="success"
          onPress={() => setInserting({ words: selectedWords(typing()) })}
        />
        <IconButton
          icon={upload.busy ? 'hourglass-top' : 'add-photo-alternate'}
          label="Insert a picture"
          tone="success"
          disabled={upload.busy || upload.disabled}
          onPress={() => upload.choose(({ id }) => setInserting({ pictureId: id }))}
        />
      </Row>
      <TextField
        ref={input}
        hideLabel
        multiline
        label="Text"
        placeholder="Write here. Select some words, then use the buttons above."
        hint="Stars and hashes become formatting, as the preview shows."
        value={text}
        error={error}
        onChangeText={type}
        onSelectionChange={({ nativeEvent }) => (reported.current = nativeEvent.selection)}
        style={{ height: 300 }}
      />
      {inserting && 'words' in inserting && (
        <LinkDialog
          orgId={orgId}
          words={inserting.words}
          onClose={close}
          onInsert={({ words, address }) => apply(insertLink(typing(), words, address))}
        />
      )}
      {inserting && 'pictureId' in inserting && (
        <DescriptionDialog
          onClose={close}
          onInsert={({ description }) =>
            apply(insertPicture(typing(), description, UPLOAD_SCHEME + inserting.pictureId))
          }
        />
      )}
    </Column>
  );
}
