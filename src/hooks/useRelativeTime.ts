import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 10_000;

function formatRelativeTime(timestamp: string): string {
  // The timestamp is in the future if the device's clock was set back.
  return formatDistanceToNow(Math.min(Date.parse(timestamp), Date.now() - 1), { addSuffix: true });
}

/** Returns text such as "12 minutes ago" for the ISO 8601 `timestamp`, and keeps it current. */
export function useRelativeTime(timestamp: string): string {
  const [text, setText] = useState(() => formatRelativeTime(timestamp));
  useEffect(() => {
    const interval = setInterval(() => setText(formatRelativeTime(timestamp)), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timestamp]);
  return text;
}
