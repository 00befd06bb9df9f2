import { dequal } from 'dequal';

/** A restore can replace a record while its form is open, so a form saves only what was changed. */
export function pickChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  submitted: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(submitted).filter(
    ([name, value]) => !dequal(value, initial[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
