import Ajv from "ajv";

const ajv = new Ajv({ allErrors: true, validateSchema: false });

/**
 * @typedef {object} FormError
 * @property {string} type The failed schema keyword (such as "maxLength") or rule name.
 * @property {object} [params] Interpolation values for the message, such as `{limit: 200}`.
 */

/**
 * Returns a react-hook-form resolver for a flat object `schema`. Call it at module level: the
 * schema compiles once, on the first validation, because compiling takes about 90 ms on Hermes.
 *
 * @param {object} schema
 * @param {(values: object, context: object) => Record<string, FormError>} [getRuleErrors]
 *   Checks the rules that `schema` cannot express.
 */
export default function createFormResolver(schema, getRuleErrors) {
  return function resolveForm(values, context) {
    // Ajv caches the compiled function by the identity of `schema`.
    const validateValues = ajv.compile(schema);
    const schemaErrors = validateValues(values) ? [] : validateValues.errors.map(toErrorEntry);
    const errors = { ...getRuleErrors?.(values, context), ...Object.fromEntries(schemaErrors) };

    return { values: Object.keys(errors).length === 0 ? values : {}, errors };
  };
}

function toErrorEntry({ instancePath, keyword, params }) {
  return [params.missingProperty ?? instancePath.slice(1), { type: keyword, params }];
}
