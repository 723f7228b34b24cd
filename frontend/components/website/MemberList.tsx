import type { ClubMember } from '@equestrian/core/api/siteMembers';
import type { ReactNode } from 'react';
import { useApproveMember, useMembers, useRemoveMember } from '../../hooks/website/useClubAdmin';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { Button } from '../primitives/Button';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Section } from '../primitives/Section';
import { Row } from '../primitives/Stack';
import { Gradually } from './Gradually';
import { RemoveButton } from './RemoveButton';

const GROUPS = [
  {
    standing: 'asked',
    title: 'Asking to join',
    verb: 'Decline',
    message: 'They will not become a member. They can ask again.',
  },
  {
    standing: 'member',
    title: 'Members',
    verb: 'Remove',
    message: 'They lose the members-only pages and files at once.',
  },
] as const;

export function MemberList({ orgId }: { orgId: string }): ReactNode {
  const approve = useApproveMember(orgId);
  const remove = useRemoveMember(orgId);

  function group(everyone: ClubMember[], { standing, title, ...removal }: (typeof GROUPS)[number]): ReactNode {
    const people = everyone.filter((person) => person.standing === standing);
    const row = ({ id, name, email, emailProved }: ClubMember): ReactNode => (
      <ListRow
        key={id}
        title={name}
        subtitle={email}
        trailing={
          <Row gap="xs">
            {standing === 'asked' && (
              <Button
                label="Approve"
                aria-label={`Approve ${name}`}
                size="small"
                disabled={approve.disabled}
                onPress={() => approve.send(id)}
              />
            )}
            <RemoveButton id={id} name={name} write={remove} {...removal} />
          </Row>
        }
      >
        {!emailProved && <Pill label="Email not confirmed" icon="warning-amber" tone="warning" />}
      </ListRow>
    );
    return (
      people.length > 0 && (
        <Section key={standing} title={`${title} (${people.length})`}>
          <Gradually items={people} row={row} />
        </Section>
      )
    );
  }

  return (
    <Loaded read={useMembers(orgId)}>
      {(everyone) =>
        everyone.length === 0 ? (
          <EmptyState
            icon="groups"
            title="No members yet"
            message="Riders ask to join on your site, and you approve them here."
          />
        ) : (
          GROUPS.map((each) => group(everyone, each))
        )
      }
    </Loaded>
  );
}
