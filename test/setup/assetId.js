// Replaces every font and image with an asset id, because Jest reads a file as text before it runs a transformer.
module.exports = 1;
