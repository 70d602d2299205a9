import {useEffect, useState} from 'react';
import {Section} from './controls';
import {fetchMessages} from './inbox';

const REFRESH_INTERVAL_MS = 1000;
const MAX_MESSAGE_COUNT = 3;

export function InboxSection() {
  const [messages, setMessages] = useState([]);
  const [isReachable, setIsReachable] = useState(true);

  useEffect(() => {
    async function refreshMessages() {
      try {
        setMessages(await fetchMessages());
        setIsReachable(true);
      } catch {
        setIsReachable(false);
      }
    }
    const intervalId = setInterval(refreshMessages, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <Section icon="email-outline" title="Inbox">
      {!isReachable && <p role="alert">npm run dev is not running.</p>}
      {messages.length === 0 && <p>Mail to any address arrives here.</p>}
      {messages.slice(0, MAX_MESSAGE_COUNT).map(message => (
        <details key={message.id}>
          <summary className="row">
            <span>{message.to}</span>
            {message.code ? (
              <code>{message.code}</code>
            ) : (
              <small>{message.subject}</small>
            )}
          </summary>
          <p>{message.text}</p>
        </details>
      ))}
    </Section>
  );
}
