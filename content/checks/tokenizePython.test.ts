import { tokenizePython } from '@/lib/syntax/tokenizePython';

import { PythonRuntime } from './python/PythonRuntime';

const COMPARED_KINDS = ['string', 'comment', 'number', 'keyword'];
// CPython's tokenizer reports these as names; only its parser tells them from variables.
const SOFT_KEYWORDS = ['match', 'case'];

const PRINT_TOKENS = `
import io, itertools, json, keyword, tokenize

source = input()
line_offsets = [0, 0, *itertools.accumulate(map(len, io.StringIO(source)))]
tokens, string_offsets = [], []
for token in tokenize.generate_tokens(io.StringIO(source).readline):
    kind = tokenize.tok_name[token.type].lower()
    if kind.endswith("string_start"):
        string_offsets.append(line_offsets[token.start[0]] + token.start[1])
        continue
    text = token.string
    if kind.endswith("string_end"):
        kind = "string"
        text = source[string_offsets.pop() : line_offsets[token.end[0]] + token.end[1]]
    if not string_offsets:
        tokens.append({"kind": "keyword" if keyword.iskeyword(text) else kind, "text": text})
print(json.dumps(tokens))
`;

const python = new PythonRuntime();
afterAll(() => python.close());

async function expectSameTokens(source) {
  const { output } = await python.runProgram(PRINT_TOKENS, { stdinLines: [source] });
  const isCompared = ({ kind, text }) =>
    COMPARED_KINDS.includes(kind) && !SOFT_KEYWORDS.includes(text);
  const expectedTokens = JSON.parse(output).filter(isCompared);

  expect(expectedTokens.length).toBeGreaterThan(0);
  expect(tokenizePython(source).filter(isCompared)).toEqual(expectedTokens);
}

test.each([
  'argparse',
  'ast',
  'base64',
  'colorsys',
  'dataclasses',
  'fractions',
  'heapq',
  'json.encoder',
  'shlex',
  'statistics',
  'string.templatelib',
  'tokenize',
  'traceback',
])('tokens of the %s module agree with CPython', async moduleName => {
  const { output: source } = await python.runProgram(
    `import inspect, ${moduleName}\nprint(inspect.getsource(${moduleName}))`
  );
  await expectSameTokens(source);
});

test.each([
  'x = f"{row["name"]!r:>{width}} {f"{1 + 2}"}" if y else 0',
  'x = t"{"#".join(parts)}" # comment',
  "x = f'''{\n  total # isn't closed by }\n:'^9}''' or None",
  'x = rf"\\{a["b"]}\\"" + f"\\N{BULLET} {{"',
  'x = f"{(lambda y: "}")(1)} { {"a": 1}["a"] }"',
  'x = [1if y else 0x_fF, 1_0.e-1_0j, 1..real, .5]',
])('tokens of %j agree with CPython', expectSameTokens);
