import { removeActivity, type StepContext } from '../analysis/stepContext';
import type { VariableGroup } from '../analysis/variableGroups';
import { createOutline, type Layout, type LayoutFactory, type Scene } from '../layout/scene';
import { describeDiagram } from '../model/describeDiagram';
import type { GraphOverlays } from '../model/graphOverlays';
import { joinTitle } from '../model/labels';
import type { Diagram } from '../model/types';

export interface Picture {
  title: string;
  /** For screen readers. */
  description: string;
  scene: Scene;
}

interface SizedPanel extends Omit<Layout<Diagram>, 'createScene'> {
  drawPicture: (context: StepContext, height: number) => Picture;
}

/** One position on the Data tab, which shows the same diagram at every step of a run. */
export interface Panel {
  /** The variables that need no chip while this panel is drawn. */
  group?: VariableGroup;
  /** What becomes of the panel if the visible area has no room for it. */
  overflow: 'below' | 'omit';
  findOverlays?: (context: StepContext) => GraphOverlays | null;
  fitToWidth: (width: number) => SizedPanel;
}

export type PanelOptions = Omit<Panel, 'fitToWidth'>;

export function createPanel<Model extends Diagram>(
  contexts: readonly StepContext[],
  buildDiagram: (context: StepContext) => Model | null,
  createLayout: LayoutFactory<Model>,
  options: PanelOptions = { overflow: 'below' }
): Panel | null {
  const samples = contexts.flatMap(context => {
    const diagram = buildDiagram(context);
    return diagram ? { stepIndex: context.stepIndex, context, diagram } : [];
  });
  const lastSample = samples.at(-1);
  if (!lastSample) return null;

  const drawPicture = (layout: Layout<Model>, context: StepContext, height: number): Picture => {
    const drawDiagram = (diagram: Model, stepIndex: number) => ({
      title: diagram.title,
      description: describeDiagram(diagram),
      scene: layout.createScene(diagram, height, stepIndex),
    });
    const diagram = buildDiagram(context);
    if (diagram) return drawDiagram(diagram, context.stepIndex);

    // A variable keeps its position: as an outline until it is set, then with its last value.
    const lastDiagram = buildDiagram(removeActivity(lastSample.context)) ?? lastSample.diagram;
    const nextSample = samples.find(sample => sample.stepIndex > context.stepIndex);
    const [name = ''] = nextSample?.diagram.title.split(' · ') ?? [];
    const title = nextSample
      ? joinTitle(name, 'not set')
      : joinTitle(lastDiagram.title, 'last value');
    const picture = drawDiagram({ ...lastDiagram, title }, lastSample.stepIndex);
    return nextSample
      ? { title, description: title, scene: createOutline(picture.scene) }
      : picture;
  };

  const panelsByWidth = new Map<number, SizedPanel>();
  const fitToWidth = (width: number) => {
    const cached = panelsByWidth.get(width);
    if (cached) return cached;
    const layout = createLayout(samples, width);
    const sized: SizedPanel = {
      ...layout,
      drawPicture: (context, height) => drawPicture(layout, context, height),
    };
    panelsByWidth.set(width, sized);
    return sized;
  };
  return { ...options, fitToWidth };
}
