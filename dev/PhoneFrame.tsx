import type { CSSProperties, ReactElement } from 'react';

import { SCENARIOS } from './scenarios';

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    background: '#D8D3C7',
    color: '#211D2B',
    font: '14px system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 40px)',
    border: '10px solid #17151F',
    borderRadius: 54,
    boxShadow: '0 24px 60px rgba(0, 0, 0, 0.3)',
  },
  picker: { display: 'grid', gap: 8 },
  select: { padding: 8, borderRadius: 8, font: 'inherit' },
} satisfies Record<string, CSSProperties>;

/** Loads this page again in a phone-sized iframe, so that sheets and window sizes are a phone's. */
export function PhoneFrame({ scenarioName }: { scenarioName: string }): ReactElement {
  return (
    <div style={styles.page}>
      <iframe title="Sunchime" src={`?framed&${location.search.slice(1)}`} style={styles.phone} />
      <label style={styles.picker}>
        Scenario
        <select
          value={scenarioName}
          onChange={({ target }) => location.assign(`?scenario=${target.value}`)}
          style={styles.select}
        >
          {Object.keys(SCENARIOS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </div>
  );
}
