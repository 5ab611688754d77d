// A point is `{ l, a, b, weight }`. The inner loops are indexed, because they run on the phone without a JIT.

const MAX_ITERATION_COUNT = 8;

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

/** Returns the first item with the highest `getScore(item, index)`. */
export function findMaximum(items, getScore) {
    const scores = items.map(getScore);
    return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the weighted mean of `points`, with their total weight. */
export function computeCentroid(points) {
    let l = 0;
    let a = 0;
    let b = 0;
    let weight = 0;
    for (let index = 0; index < points.length; index++) {
        const point = points[index];
        l += point.l * point.weight;
        a += point.a * point.weight;
        b += point.b * point.weight;
        weight += point.weight;
    }
    return { l: l / weight, a: a / weight, b: b / weight, weight };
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

/** Partitions distinct points into `clusterCount` non-empty arrays by weighted k-means; fewer only with fewer points. */
export function clusterPoints(points, clusterCount) {
    let clusters = groupByNearest(points, selectSeeds(points, Math.min(clusterCount, points.length)));
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        const nextClusters = groupByNearest(points, clusters.map(computeCentroid));
        const hasEmptyCluster = nextClusters.some(cluster => cluster.length === 0);
        const hasConverged = nextClusters.every((cluster, index) => cluster.length === clusters[index].length);
        if (hasEmptyCluster || hasConverged) {
            break;
        }
        clusters = nextClusters;
    }
    return clusters;
}
