import type { CodeRequest } from '@errand/core';
import { useState, type ReactElement } from 'react';

import { useUser } from '@/stores/session';

import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';
import { NameStep } from './NameStep';

function SignInSteps(): ReactElement {
  const [contact, setContact] = useState<CodeRequest>();
  const [sentAt, setSentAt] = useState<number>();

  function noteSent(to: CodeRequest, at: number): void {
    setContact(to);
    setSentAt(at);
  }

  if (!contact || sentAt === undefined) return <ContactStep previous={contact} onSent={noteSent} />;
  return (
    <CodeStep contact={contact} sentAt={sentAt} onResent={setSentAt} onBack={() => setSentAt(undefined)} />
  );
}

export function WelcomeScreen(): ReactElement {
  return useUser() ? <NameStep /> : <SignInSteps />;
}
