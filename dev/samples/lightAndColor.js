function createCurve(values) {
    return values.map((value, index) => ({ tone: index / (values.length - 1), value }));
}

const LOWERED_CURVE = createCurve([-1, -1, -1, -1, -1]);

export default {
    params: {
        exposure: 0.2,
        exposureCurve: createCurve([0, 0.05, 0.12, 0.04, -0.1]),
        temperature: 15,
        temperatureCurve: createCurve([-0.5, -0.25, 0.2, 0.4, 0.2]),
    },
    changes: [
        { params: { isAuto: true } },
        { params: { contrast: 60 } },
        { params: { saturation: -60 } },
        { params: { exposure: -1 } },
        { params: { temperature: -80 } },
        { params: { tint: 80 } },
        { params: { exposureCurve: LOWERED_CURVE } },
        { params: { temperatureCurve: LOWERED_CURVE } },
        { params: { tintCurve: LOWERED_CURVE } },
    ],
};
