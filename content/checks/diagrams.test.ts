import path from 'node:path';

import { getOverlapArea } from '@/features/diagrams/layout/geometry';
import { planDiagrams, type SizedPicture } from '@/features/diagrams/planDiagrams';
import { runProgram } from '@/lib/pseudocode';

import { listLessonFiles, readLesson } from './lessonFiles';

const AREAS = [
  { width: 332, height: 230 },
  { width: 262, height: 140 },
];
const TOLERANCE = 1.5;

function listLayoutFaults({ title, scene, width, height }: SizedPicture): string[] {
  const outsideShapes = [...scene.boxes, ...scene.labels].filter(shape => {
    const margins = [
      shape.x,
      shape.y,
      width - shape.x - shape.width,
      height - shape.y - shape.height,
    ];
    return !(shape.height > 0 && margins.every(margin => margin >= -TOLERANCE));
  });
  const boxes = scene.boxes.filter(box => !box.key.endsWith(':badge'));
  const collidingBoxes = boxes.filter((box, index) =>
    boxes
      .slice(0, index)
      .some(other => other.key === box.key || getOverlapArea(box, other) > TOLERANCE)
  );
  return [
    ...outsideShapes.map(shape => `${title}: out of bounds: ${JSON.stringify(shape)}`),
    ...collidingBoxes.map(box => `${title}: overlap or duplicate key: ${JSON.stringify(box)}`),
  ];
}

test.each(listLessonFiles(path.join(__dirname, '..')))(
  '$id has a well-formed picture at every step',
  file => {
    const { algorithm, testCases } = readLesson(file);
    const stdinLines = testCases.find(testCase => !testCase.inputs)?.stdinLines;
    const run = runProgram(algorithm, { stdinLines });
    for (const area of AREAS) {
      const drawStep = planDiagrams(run, area);
      const faults = run.steps.flatMap((_, stepIndex) => {
        const { visibleRows, overflowRows } = drawStep(stepIndex);
        const pictures = [...visibleRows, ...overflowRows].flat();
        const messages = pictures.length > 0 ? pictures.flatMap(listLayoutFaults) : ['no picture'];
        return messages.map(message => ({ message, stepIndex, area }));
      });
      expect(faults[0]).toBeUndefined();
    }
  }
);
