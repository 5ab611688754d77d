// Stands for every font and picture. The preset's transformer has the same result, but reads each file as text first.
module.exports = 1;
