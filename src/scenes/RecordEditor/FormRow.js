import InputRow from "~/components/InputRow";

import InputError from "./InputError";
import useErrorFocus from "./useErrorFocus";

/** An InputRow that shows the form's errors. Its children are in the order of `inputNames`. */
export default function FormRow({ inputNames, ...props }) {
  const rowRef = useErrorFocus(inputNames);
  const errors = inputNames.map((name) => <InputError key={name} name={name} />);
  return <InputRow ref={rowRef} errors={errors} {...props} />;
}
