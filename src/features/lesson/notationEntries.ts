export const NOTATION_ENTRIES = [
  { meaning: 'Store a value in a variable.', pseudocode: 'total ← 0', python: 'total = 0' },
  {
    meaning: 'Compare values. One equals sign asks a question.',
    pseudocode: 'a = b   a ≠ b   a ≤ b',
    python: 'a == b  a != b  a <= b',
  },
  {
    meaning: 'Whole-number division, remainder and power.',
    pseudocode: '7 DIV 2  7 MOD 2  7 ^ 2',
    python: '7 // 2   7 % 2    7 ** 2',
  },
  {
    meaning: 'Choose what to do. ENDIF closes the block; Python indents it instead.',
    pseudocode: 'IF age ≥ 18 THEN',
    python: 'if age >= 18:',
  },
  {
    meaning: 'Count. TO includes the last number; range stops just before it.',
    pseudocode: 'FOR i ← 1 TO 5 DO',
    python: 'for i in range(1, 6):',
  },
  {
    meaning: 'Visit every item in turn.',
    pseudocode: 'FOR EACH x IN items DO',
    python: 'for x in items:',
  },
  {
    meaning: 'Repeat while a condition is true. REPEAT … UNTIL tests at the end instead.',
    pseudocode: 'WHILE low ≤ high DO',
    python: 'while low <= high:',
  },
  {
    meaning: 'Lists and strings start at position 0.',
    pseudocode: 'items[0]  LENGTH(items)',
    python: 'items[0]  len(items)',
  },
  {
    meaning: 'Name a piece of work. Its steps sit between BEGIN and END.',
    pseudocode: 'ALGORITHM Double(n)',
    python: 'def double(n):',
  },
  { meaning: 'Read a line of text.', pseudocode: 'INPUT name', python: 'name = input()' },
  { meaning: 'Show values.', pseudocode: 'OUTPUT "Hi", name', python: 'print("Hi", name)' },
  {
    meaning: 'True, false, no value, and a comment.',
    pseudocode: 'TRUE FALSE NULL // note',
    python: 'True False None # note',
  },
];
