import { issueMessage } from '../copy';
import { TextField } from './TextField';

const TypedControl = ({ onChange, ...props }) => <TextField onChangeText={onChange} {...props} />;

/** Binds the field `name` of a `useSchemaForm` to a text field, or `as` any value-and-onChange control. */
export function FormField({ form, name, as: Control = TypedControl, ...props }) {
  return (
    <form.Field name={name}>
      {({ state: { value, meta }, handleChange }) => (
        <Control
          value={value}
          onChange={handleChange}
          error={meta.errors[0] && issueMessage(meta.errors[0])}
          {...props}
        />
      )}
    </form.Field>
  );
}
