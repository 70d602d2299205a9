import {useEffect, useRef, useState} from 'react';
import {STAFF} from '../../seed/staff';
import {Section} from './controls';
import {signInByEmail} from './inbox';

const FEATURED_STAFF = {
  noah: 'Employee · can start a day',
  maya: 'Employee · on duty',
  grace: 'Manager',
  daniel: 'Admin',
};

async function ensureSignedIn(application, email) {
  await application.restoreSession();
  if (application.getState().status === 'signedOut') {
    await signInByEmail(application, email);
  }
}

/** Each person has their own device, so a session outlasts switching away. */
export function SignInSection({phone, deviceName, onSelectDevice}) {
  const pendingEmailRef = useRef(null);
  const [error, setError] = useState(null);

  // Selecting a device relaunches the app, which replaces `phone`.
  useEffect(() => {
    const email = pendingEmailRef.current;
    pendingEmailRef.current = null;
    if (email) {
      ensureSignedIn(phone.application, email).catch(setError);
    }
  }, [phone]);

  function selectDevice(name) {
    setError(null);
    pendingEmailRef.current = STAFF[name]?.email;
    onSelectDevice(name);
  }

  return (
    <Section
      icon="account-outline"
      title="Sign in"
      detail={`Device: ${deviceName}`}>
      <div className="people">
        {Object.entries(FEATURED_STAFF).map(([key, description]) => (
          <button
            key={key}
            aria-pressed={key === deviceName}
            onClick={() => selectDevice(key)}>
            {STAFF[key].name} <small>{description}</small>
          </button>
        ))}
      </div>
      <div className="buttons">
        <select
          aria-label="Someone else"
          value=""
          onChange={event => selectDevice(event.target.value)}>
          <option value="">Someone else…</option>
          {Object.entries(STAFF).map(([key, {name, role}]) => (
            <option key={key} value={key}>
              {name} ({role})
            </option>
          ))}
        </select>
        <button onClick={() => selectDevice(crypto.randomUUID().slice(0, 8))}>
          New phone
        </button>
      </div>
      {error && <p role="alert">{error.message}</p>}
    </Section>
  );
}
