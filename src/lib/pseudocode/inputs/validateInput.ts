import { readToken } from '../../syntax/tokenizePseudocode';
import { ProgramError } from '../errors';
import { quoteText } from './convertWord';
import { InputReader, throwInputError } from './InputReader';
import { parseLiteral, type ProgramInput } from './programInputs';
import { describeShape, findCollectionKind, includesKind, type Shape } from './shape';

export const MAX_INPUT_LENGTH = 500;

/** `literal` is ready for the `inputs` of `runProgram`; `message` is text for the learner. */
export type InputValidation =
  { isValid: true; literal: string } | { isValid: false; message: string };

const INTEGER_LITERAL = /^[+-]?\d+$/;

/** `100,200,300` is three items, but `1,000` and `1,500, 2,300` were not meant as two and four. */
function hasThousandsSeparator(text: string): boolean {
  return /\d,0\d\d\b/.test(text) || (/\b\d\d?,\d{3}\b/.test(text) && /\d,? +\d/.test(text));
}

function tryConversion(convert: () => string): InputValidation {
  try {
    const literal = convert();
    // Applies the language's own limits, such as the depth of nesting.
    parseLiteral(literal);
    return { isValid: true, literal };
  } catch (error) {
    if (error instanceof ProgramError) return { isValid: false, message: error.message };
    throw error;
  }
}

function validateSingleValue(text: string, shape: Shape): InputValidation {
  return tryConversion(() => {
    if (text === '') throwInputError(`Enter ${describeShape(shape)}.`);
    return new InputReader(text).readSingleValue(shape);
  });
}

/** Quotes are removed only when one pair encloses the whole text. */
function validateText(text: string, shape: Shape): InputValidation {
  const token = readToken(text, 0);
  const quoted = token.kind === 'string' && token.text === text && validateSingleValue(text, shape);
  return quoted && quoted.isValid ? quoted : { isValid: true, literal: quoteText(text) };
}

function validateShape(text: string, shape: Shape): InputValidation {
  if (includesKind(shape, 'string')) return validateText(text, shape);
  const collectionKind = findCollectionKind(shape);
  if (!collectionKind) return validateSingleValue(text, shape);

  // A leading bracket opens either the whole value or, in `(1, 2), (3, 4)`, only its first item.
  const bracketed = /^[[({]/.test(text) ? validateSingleValue(text, shape) : undefined;
  if (bracketed?.isValid) return bracketed;
  const unbracketed = tryConversion(() => new InputReader(text).readItems(shape, collectionKind));
  return unbracketed.isValid ? unbracketed : (bracketed ?? unbracketed);
}

/** Converts what the learner typed for `input` to a literal with the shape of its default. */
export function validateInput({ defaultText }: ProgramInput, typedText: string): InputValidation {
  const maxLength = Math.max(MAX_INPUT_LENGTH, 2 * defaultText.length);
  if (typedText.length > maxLength) {
    return { isValid: false, message: `This is too long. Use at most ${maxLength} characters.` };
  }
  const validation = validateShape(typedText.trim(), [parseLiteral(defaultText)]);
  if (!validation.isValid) return validation;
  if (INTEGER_LITERAL.test(defaultText) && !INTEGER_LITERAL.test(validation.literal)) {
    return { isValid: false, message: `Enter a whole number, like ${defaultText}.` };
  }
  if (hasThousandsSeparator(typedText) && !validation.literal.includes('"')) {
    return { isValid: false, message: 'Commas separate items, so write 1000 in place of 1,000.' };
  }
  return validation;
}
