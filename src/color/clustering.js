import { findMaximum } from './findMaximum';

// A point is `{ l, a, b, weight }`. The inner loops are indexed, because they run on the phone without a JIT.

const ITERATION_COUNT = 6;
// Added to each squared distance, so that a point at the median has a finite weight.
const MEDIAN_SMOOTHING = 1;

/** Returns the squared Euclidean distance between two points. */
export function getSquaredDistance(first, second) {
    const deltaL = first.l - second.l;
    const deltaA = first.a - second.a;
    const deltaB = first.b - second.b;
    return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}

/** Returns the index of the candidate nearest to `point`. */
export function findNearestIndex(point, candidates) {
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < candidates.length; index++) {
        const distance = getSquaredDistance(point, candidates[index]);
        if (distance < nearestDistance) {
            nearestIndex = index;
            nearestDistance = distance;
        }
    }
    return nearestIndex;
}

/** Returns one array for each centre, holding the points that are nearest to it. */
export function groupByNearest(points, centers) {
    const clusters = centers.map(() => []);
    for (let index = 0; index < points.length; index++) {
        clusters[findNearestIndex(points[index], centers)].push(points[index]);
    }
    return clusters;
}

// k-means++ that takes the most probable point at each step, so the result needs no random numbers.
function selectSeeds(points, seedCount) {
    const seeds = [findMaximum(points, point => point.weight)];
    let distances = points.map(() => Infinity);
    while (seeds.length < seedCount) {
        const lastSeed = seeds[seeds.length - 1];
        distances = distances.map((distance, index) => Math.min(distance, getSquaredDistance(points[index], lastSeed)));
        seeds.push(findMaximum(points, (point, index) => point.weight * distances[index]));
    }
    return seeds;
}

// One step of Weiszfeld's algorithm. The geometric median stays in a cluster's dense part, where a mean would not.
function refineMedian(median, cluster) {
    let l = 0;
    let a = 0;
    let b = 0;
    let weightSum = 0;
    for (let index = 0; index < cluster.length; index++) {
        const point = cluster[index];
        const weight = point.weight / Math.sqrt(getSquaredDistance(point, median) + MEDIAN_SMOOTHING);
        l += point.l * weight;
        a += point.a * weight;
        b += point.b * weight;
        weightSum += weight;
    }
    return weightSum === 0 ? median : { l: l / weightSum, a: a / weightSum, b: b / weightSum };
}

/** Runs weighted k-medians and returns a different member of `points` for each of at most `clusterCount` clusters. */
export function findMedoids(points, clusterCount) {
    if (points.length <= clusterCount) {
        return points;
    }
    let medians = selectSeeds(points, clusterCount);
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        const clusters = groupByNearest(points, medians);
        medians = medians.map((median, index) => refineMedian(median, clusters[index]));
    }
    const unusedPoints = [...points];
    return medians.flatMap(median => unusedPoints.splice(findNearestIndex(median, unusedPoints), 1));
}
