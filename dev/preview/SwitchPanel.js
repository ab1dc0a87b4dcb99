import { useState } from "react";
import { FAKE_SERVER_URL } from "../fake-server/createFakeServer";
import { FAULTS } from "../fake-server/faults";
import { findCurrentTerm } from "../fake-server/scope";
import "./SwitchPanel.css";

function Switch({ label, isInitiallyOn = false, onChange }) {
  return (
    <label className="switch">
      <input type="checkbox" defaultChecked={isInitiallyOn} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

function CopyField({ label, value }) {
  return (
    <label>
      {label}
      <input readOnly value={value} onFocus={(event) => event.target.select()} />
    </label>
  );
}

function PairingSection({ server }) {
  const createLogin = (teacherId) => ({
    pairingCode: server.issuePairingCode(teacherId),
    ...server.getCredentials(teacherId),
  });
  const [login, setLogin] = useState(createLogin);
  const requireDevice = (changeDevice) => () =>
    server.school.devices.length > 0 ? changeDevice() : alert("Pair the device first.");
  return (
    <section>
      <h2>Pairing and sign-in</h2>
      <label>
        Teacher
        <select onChange={(event) => setLogin(createLogin(event.target.value))}>
          {server.school.teachers.map(({ id, displayName }) => (
            <option key={id} value={id}>
              {displayName}
            </option>
          ))}
        </select>
      </label>
      <CopyField label="Server address" value={FAKE_SERVER_URL} />
      <CopyField label="Pairing code (reload for a new one)" value={login.pairingCode} />
      <CopyField label="Username" value={login.username} />
      <CopyField label="Password" value={login.password} />
      <button onClick={requireDevice(server.approveDevice)}>Approve device</button>
      <button onClick={requireDevice(server.revokeDevice)}>Revoke device</button>
    </section>
  );
}

function SchoolSection({ server }) {
  const { school } = server;
  return (
    <section>
      <h2>School</h2>
      <Switch
        label="Approve new devices"
        isInitiallyOn={school.switches.approveAutomatically}
        onChange={(approveAutomatically) => server.setSwitches({ approveAutomatically })}
      />
      <Switch
        label="Term locked"
        isInitiallyOn={!findCurrentTerm(school).gradeEntryOpen}
        onChange={server.setTermLocked}
      />
      <Switch
        label="Photos shared"
        isInitiallyOn={school.exposure.photos}
        onChange={(photos) => server.setExposure({ photos })}
      />
      <Switch
        label="Contacts shared"
        isInitiallyOn={school.exposure.phone}
        onChange={(isOn) => server.setExposure({ phone: isOn, email: isOn, guardian: isOn })}
      />
      <Switch
        label="Uploaded grades conflict"
        isInitiallyOn={school.switches.forceConflicts}
        onChange={(forceConflicts) => server.setSwitches({ forceConflicts })}
      />
    </section>
  );
}

function ConnectionSection({ server, network }) {
  function selectFault(fault) {
    server.clearFaults();
    if (fault) {
      server.setFault(fault);
    }
  }

  return (
    <section>
      <h2>Connection</h2>
      <Switch label="Airplane mode" onChange={(isOn) => network.setConnected(!isOn)} />
      <label>
        Answer every request with
        <select onChange={(event) => selectFault(event.target.value)}>
          <option value="">no fault</option>
          {FAULTS.map((fault) => (
            <option key={fault}>{fault}</option>
          ))}
        </select>
      </label>
    </section>
  );
}

export function SwitchPanel({ server, adapters }) {
  function resetPreview() {
    server.stopSaving();
    localStorage.clear();
    window.location.assign("/");
  }

  return (
    <details className="switch-panel" open={window.innerWidth >= 700}>
      <summary>Fake server</summary>
      <PairingSection server={server} />
      <SchoolSection server={server} />
      <ConnectionSection server={server} network={adapters.network} />
      <section>
        <button onClick={resetPreview}>Reset school and device</button>
      </section>
    </details>
  );
}
