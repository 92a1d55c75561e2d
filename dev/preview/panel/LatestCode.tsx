import { useEffect, useState } from 'react';

import { apiUrl } from '../apiUrl';

const POLL_INTERVAL_MS = 2000;
const CODE_PATTERN = /\b\d{6}\b/;

interface SentMessage {
  to: string;
  text: string;
}

async function fetchLatestCodeMessage(): Promise<SentMessage | undefined> {
  const response = await fetch(`${apiUrl}/dev/messages`);
  const { items }: { items: SentMessage[] } = await response.json();
  return items.find(({ text }) => CODE_PATTERN.test(text));
}

export default function LatestCode() {
  const [message, setMessage] = useState<SentMessage>();
  useEffect(() => {
    const timer = setInterval(
      () => fetchLatestCodeMessage().then(setMessage, () => setMessage(undefined)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  if (!message) return <p>None yet.</p>;
  return (
    <p>
      <output>{CODE_PATTERN.exec(message.text)?.[0]}</output> for {message.to}
    </p>
  );
}
