import type { SiteTheme } from '@equestrian/core/api/sites';
import type { ReactNode } from 'react';
import { usePosts } from '../../hooks/website/usePosts';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ProgressBar } from '../primitives/ProgressBar';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { Part } from './parts';

interface NextStepsProps {
  orgId: string;
  theme: SiteTheme;
  onOpen: (part: Part) => void;
}

/** Leads a new site through its first ten minutes, one step at a time, then goes away. */
export function NextSteps({ orgId, theme, onOpen }: NextStepsProps): ReactNode {
  const pages = usePosts(orgId, 'page').data;
  const news = usePosts(orgId, 'news').data;
  if (!pages || !news) return null;
  const steps: { todo: string; isDone: boolean; part?: Part }[] = [
    { todo: 'Add a logo or a banner', isDone: !!(theme.logoId ?? theme.bannerId) },
    { todo: 'Write a welcome', isDone: !!theme.welcome.trim() },
    { todo: 'Add a contact', isDone: theme.contacts.length > 0, part: 'contacts' },
    { todo: 'Publish a page about the club', isDone: pages.some(({ path }) => path), part: 'pages' },
    { todo: 'Post some news', isDone: news.some(({ path }) => path), part: 'news' },
  ];
  const next = steps.find(({ isDone }) => !isDone);
  if (!next) return null;
  const done = steps.filter(({ isDone }) => isDone).length;
  const { todo, part } = next;
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="strong">{todo}</Text>
          <Text variant="small" colour="muted">
            {done} of {steps.length} steps done. Events and results appear by themselves.
          </Text>
        </Column>
        {part && (
          <Button label="Go" aria-label={`Go: ${todo}`} size="small" variant="tinted" onPress={() => onOpen(part)} />
        )}
      </Row>
      <ProgressBar label="Setting up the site" value={done} max={steps.length} />
    </Card>
  );
}
