/** The size of the largest tree that is drawn whole: a complete binary tree of five levels. */
export const MAX_TREE_NODE_COUNT = 31;
