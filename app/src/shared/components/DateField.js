import { Field } from './Field';
import { MomentInput } from './MomentInput';

function MomentField({ label, hint, error, style, ...input }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <MomentInput label={label} {...input} />
    </Field>
  );
}

/** The platform's own date picker. `value` and `onChange` use 'YYYY-MM-DD'. */
export const DateField = (props) => <MomentField mode="date" {...props} />;

/** The platform's own time picker. `value` and `onChange` use 'HH:mm'. */
export const TimeField = (props) => <MomentField mode="time" {...props} />;
