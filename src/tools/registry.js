/** Every creative tool, in the order of Home. */
export const TOOLS = [];

/** Returns the tool with `toolId`, or undefined. */
export function findTool(toolId) {
    return TOOLS.find(tool => tool.id === toolId);
}
