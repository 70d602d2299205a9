import {Icon} from '../Icon';

export function Section({icon, title, detail, children}) {
  return (
    <section aria-label={title}>
      <h2>
        <Icon name={icon} /> {title} <small>{detail}</small>
      </h2>
      {children}
    </section>
  );
}

/** `options` is a list of `[value, label]`. */
export function SegmentedControl({label, options, value, onChange}) {
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            role="radio"
            aria-checked={optionValue === value}
            onClick={() => onChange(optionValue)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Switch({label, isOn, onChange}) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
