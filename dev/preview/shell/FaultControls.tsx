import type { ReactElement } from 'react';
import type { StandIns } from '../../standIns/createStandIns';
import type { SubscriptionState } from '../../standIns/FakeBilling';

const SLOW_DELAY_MS = 2000;

const PURCHASE_LABELS = {
  purchased: 'Succeeds',
  pending: 'Awaits approval',
  cancelled: 'Is cancelled',
};
const PHOTO_LABELS = {
  picked: 'Picks a logo',
  cancelled: 'Is cancelled',
  denied: 'Permission denied',
};
const SUBSCRIPTION_LABELS = {
  none: 'No subscription',
  restorable: 'Can be restored',
  active: 'Subscribed',
};

interface SwitchProps {
  label: string;
  onChange: (isOn: boolean) => unknown;
}

function Switch({ label, onChange }: SwitchProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input type="checkbox" role="switch" onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => unknown;
  /** Shown until the first choice, for a setting whose current value the panel does not know. */
  placeholder?: string;
}

function Select<Value extends string>({
  label,
  optionLabels,
  onChange,
  placeholder,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="row">
      {label}
      <select onChange={event => onChange(event.target.value as Value)}>
        {placeholder && <option hidden>{placeholder}</option>}
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** The inputs are uncontrolled: they mount at each launch, when the stand-ins have their defaults. */
export function FaultControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { billing, exporter, imagePicker, lifecycle, network, pdfRenderer, storage } = standIns;

  function setSlow(isSlow: boolean): void {
    for (const { faults } of [billing, exporter, imagePicker, network, pdfRenderer]) {
      faults.delayMs = isSlow ? SLOW_DELAY_MS : 0;
    }
  }

  // A subscription changes outside the app, which rechecks it on its return to the foreground.
  async function setSubscription(subscription: SubscriptionState): Promise<void> {
    lifecycle.setForeground(false);
    await billing.setSubscription(subscription);
    lifecycle.setForeground(true);
  }

  return (
    <section className="card">
      <h2>Phone</h2>
      <div className="columns">
        <Switch label="Offline" onChange={isOn => network.setOnline(!isOn)} />
        <Switch label="Slow services" onChange={setSlow} />
        <Switch
          label="PDF fails"
          onChange={isFailing => Object.assign(pdfRenderer.faults, { isFailing })}
        />
        <Switch
          label="Sharing fails"
          onChange={isFailing => Object.assign(exporter.faults, { isFailing })}
        />
        <Switch
          label="Storage fails"
          onChange={isFailing => Object.assign(storage.writeFaults, { isFailing })}
        />
        <Switch
          label="Billing fails"
          onChange={isFailing => Object.assign(billing.faults, { isFailing })}
        />
      </div>
      <Select
        label="Photo picker"
        optionLabels={PHOTO_LABELS}
        onChange={outcome => Object.assign(imagePicker, { outcome })}
      />
      <Select
        label="Purchase"
        optionLabels={PURCHASE_LABELS}
        onChange={purchaseOutcome => Object.assign(billing, { purchaseOutcome })}
      />
      <Select
        label="Store account"
        placeholder="Unchanged"
        optionLabels={SUBSCRIPTION_LABELS}
        onChange={setSubscription}
      />
    </section>
  );
}
