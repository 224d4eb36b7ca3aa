import { throwRuntimeError } from '../errors';
import type { Definition } from '../parser/ast';
import { getStatementTargets, walkStatements } from '../parser/walk';
import type { Context } from './context';
import type { Frame, RuntimeValue } from './objects';

/** As in Python, a name that is assigned anywhere in a definition is local throughout it. */
export function findLocalNames({ parameters, body }: Definition): Set<string> {
  const globalNames = new Set<string>();
  const assignedNames: string[] = [];
  walkStatements(body, statement => {
    if (statement.kind === 'global') statement.names.forEach(name => globalNames.add(name));
    for (const target of getStatementTargets(statement)) {
      if (target.kind === 'variable') assignedNames.push(target.name);
    }
  });
  return new Set(parameters.concat(assignedNames.filter(name => !globalNames.has(name))));
}

function findOwningFrame({ recorder: { frame } }: Context, name: string): Frame | null {
  return frame?.localNames.has(name) ? frame : null;
}

export function readVariable(context: Context, name: string): RuntimeValue {
  const scope = findOwningFrame(context, name) ?? context.globals;
  const variable = scope.variables.items[scope.indexByName.get(name) ?? -1];
  if (variable) return variable.value;
  const hint = context.globals.indexByName.has(name)
    ? ` To change the ${name} of the main program, write GLOBAL ${name} first.`
    : '';
  return throwRuntimeError(`The variable ${name} has no value yet.${hint}`);
}

export function writeVariable(context: Context, name: string, value: RuntimeValue): void {
  const frame = findOwningFrame(context, name);
  const { variables, indexByName } = frame ?? context.globals;
  const index = indexByName.get(name);
  if (index === undefined) {
    indexByName.set(name, variables.items.length);
    variables.insertItem(variables.items.length, { name, value });
  } else {
    variables.setItem(index, { name, value });
  }
  context.recorder.recordVariableWrite(name, frame ? frame.id : null);
}
