import type { ReactElement, ReactNode } from 'react';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** One button for each entry of `actions`, labelled with its key. */
export function Buttons({
  actions,
}: {
  actions: Record<string, () => void>;
}): ReactElement {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} type="button" onClick={action}>
          {label}
        </button>
      ))}
    </div>
  );
}
