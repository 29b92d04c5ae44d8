import { useState, type ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  CheckIcon,
  CopyIcon,
  FieldFrame,
  Problem,
  Share2Icon,
  type Tone,
} from '../../../components';
import type { InvitedUser } from '../../../domain/accountWire';
import { spellMoment } from '../../../domain/days';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction } from '../../../infrastructure/react/useAction';
import { PLATFORM } from '../../../infrastructure/tokens';
import { opensOnlyOnServer } from '../domain/invitationLink';

const MAIL: Record<InvitedUser['mail'], { tone: Tone; title: string; advice: string }> = {
  sent: { tone: 'success', title: 'E-mail sent', advice: 'You can also pass this link to' },
  failed: { tone: 'warning', title: 'The e-mail could not be sent', advice: 'Pass this link to' },
  off: { tone: 'info', title: 'This server sends no e-mail', advice: 'Pass this link to' },
};

function Selectable({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <FieldFrame label={label}>
      <AppText selectable testID={`invitation-${label.toLowerCase()}`} className="rounded-xl bg-muted p-3">
        {text}
      </AppText>
    </FieldFrame>
  );
}

export function InvitationShown({ invited, onClose }: { invited: InvitedUser; onClose: () => void }): ReactElement {
  const { sharing } = useService(PLATFORM);
  const [passed, setPassed] = useState(false);
  const pass = useAction(async () => {
    await sharing.sendText(invited.invite_url);
    setPassed(true);
  });
  const { tone, title, advice } = MAIL[invited.mail];
  const copies = sharing.textVerb === 'Copy';
  return (
    <>
      <Banner tone={tone} title={title} message={`${advice} ${invited.full_name} (${invited.email}).`} />
      {opensOnlyOnServer(invited.invite_url) && (
        <Banner
          tone="warning"
          title="This link opens only on the server’s own computer"
          message="For links that open elsewhere, start the server with PUBLIC_URL set to its address. The code works on any device that reaches the server."
        />
      )}
      <Selectable label="Link" text={invited.invite_url} />
      <Selectable label="Code" text={invited.invite_code} />
      <AppText variant="caption">
        It works once, until {spellMoment(invited.invite_expires_at)}, and is not shown again.
      </AppText>
      <Problem message={pass.problem} />
      {copies && passed ? (
        <Button label="Link copied" glyph={CheckIcon} onPress={pass.run} />
      ) : (
        <Button label={`${sharing.textVerb} link`} glyph={copies ? CopyIcon : Share2Icon} onPress={pass.run} />
      )}
      <Button label="Done" kind="secondary" onPress={onClose} />
    </>
  );
}
