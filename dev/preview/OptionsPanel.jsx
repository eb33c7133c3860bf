import { useEffect, useState } from 'react';
import { toLocalDateTime } from '../../src/domain/dates';
import { OPTION_VALUES, reloadWithOption } from './options';

const POLL_INTERVAL_MS = 500;

function ScheduledNotifications({ notifications }) {
  const [scheduled, setScheduled] = useState([]);

  useEffect(() => {
    const intervalId = setInterval(
      () => notifications.getScheduled().then(setScheduled),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [notifications]);

  return (
    <>
      <h2>Scheduled notifications</h2>
      {scheduled.length === 0 && <p>None</p>}
      {scheduled.map(({ id, reminderType, timestamp, repeat, body }) => (
        <button
          key={id}
          title="Simulates a tap on this notification"
          onClick={() => notifications.pressNotification(reminderType)}
        >
          <b>
            {toLocalDateTime(timestamp).replace('T', ' ')} {repeat}
          </b>
          {body}
        </button>
      ))}
    </>
  );
}

export default function OptionsPanel({ options, notifications }) {
  return (
    <aside className="panel">
      <h2>Preview options</h2>
      {Object.entries(OPTION_VALUES).map(([name, values]) => (
        <label key={name}>
          {name}
          <select
            value={name === 'scenario' ? '' : (options[name] ?? '')}
            onChange={event => reloadWithOption(name, event.target.value)}
          >
            <option value="">–</option>
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <p>A scenario replaces the data stored in this browser.</p>
      <ScheduledNotifications notifications={notifications} />
    </aside>
  );
}
