import { useEffect, useState } from 'react';
import { Avatar, ListGroup, ListRow, SectionLabel } from '../src/components/common';
import { describeRole } from '../src/components/team/roles';
import { useAdapters } from '../src/hooks/useAdapters';

const RETRY_INTERVAL_MS = 2000;

/** Asks again until the dev server, which starts beside the bundler, answers. */
function useDemoLogins() {
  const { apiUrl } = useAdapters();
  const [logins, setLogins] = useState();
  useEffect(() => {
    let timer;
    const loadLogins = () =>
      fetch(`${apiUrl}/dev/logins`)
        .then(async (response) => setLogins(response.ok ? await response.json() : []))
        .catch(() => (timer = setTimeout(loadLogins, RETRY_INTERVAL_MS)));
    loadLogins();
    return () => clearTimeout(timer);
  }, [apiUrl]);
  return logins ?? [];
}

export function DemoSignIn({ onSignIn }) {
  const logins = useDemoLogins();
  return (
    logins.length > 0 && (
      <>
        <SectionLabel icon="flask-outline" label="Demo team" />
        <ListGroup>
          {logins.map(({ email, password, displayName, role, jobTitle }) => (
            <ListRow
              key={email}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={describeRole({ role, jobTitle })}
              onPress={() => onSignIn({ email, password })}
            />
          ))}
        </ListGroup>
      </>
    )
  );
}
