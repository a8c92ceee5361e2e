import {useId} from 'react';

export function Card({title, children}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

// Radio buttons, because an open dialog in the app takes the focus back and would close a drop-down.
export function Choice({label, options, value, onChange}) {
  const name = useId();
  return (
    <fieldset className="row">
      <legend>{label}</legend>
      {Object.entries(options).map(([option, text]) => (
        <label key={option} className="chip">
          <input type="radio" name={name} checked={option === value} onChange={() => onChange(option)} />
          {text}
        </label>
      ))}
    </fieldset>
  );
}

export function Toggle({label, value, onChange}) {
  return (
    <label className="toggle">
      <input type="checkbox" checked={value} onChange={({target}) => onChange(target.checked)} />
      {label}
    </label>
  );
}
