"""A person in a volleyball posture, as a set of tubes.

Coordinates are in meters from the middle of the hips: x is lateral, y points up and z forward.
"""

import math
import random
from dataclasses import dataclass

import numpy as np

from rallyline_training.arrays import Array
from rallyline_training.synthesis.outfit import ARM_ROWS, HEAD_ROWS, LEG_ROWS, TORSO_ROWS
from rallyline_training.synthesis.sampling import flip_coin

type AngleRange = tuple[float, float]


@dataclass(frozen=True)
class Posture:
    """Joint angles in degrees. A limb's swing is 0 when it hangs, 90 forward and 180 overhead."""

    frequency: float
    lean: AngleRange
    leg_swing: AngleRange
    leg_spread: AngleRange
    knee_bend: AngleRange
    arm_swing: AngleRange
    arm_spread: AngleRange
    elbow_bend: AngleRange


POSTURES = {
    "standing": Posture(30, (-4, 12), (-18, 25), (0, 14), (0, 35), (-20, 25), (5, 24), (5, 90)),
    "ready": Posture(24, (15, 58), (25, 65), (12, 38), (45, 95), (-5, 60), (0, 32), (5, 80)),
    "running": Posture(16, (5, 35), (-35, 65), (0, 25), (10, 95), (-55, 65), (5, 60), (15, 110)),
    "blocking": Posture(14, (-10, 10), (-10, 25), (0, 14), (0, 50), (125, 178), (0, 30), (0, 55)),
    "attacking": Posture(9, (-22, 20), (-25, 35), (0, 20), (10, 95), (10, 190), (5, 70), (0, 110)),
    "lunging": Posture(4, (35, 75), (-30, 95), (15, 55), (10, 125), (20, 90), (0, 35), (0, 30)),
    "diving": Posture(3, (65, 100), (-95, -40), (3, 28), (0, 70), (30, 110), (0, 45), (0, 60)),
}

# Rows of height above the hips, half width and half depth.
TORSO_PROFILE = np.array(
    [
        [0.6, 0.05, 0.05],
        [0.555, 0.145, 0.08],
        [0.5, 0.19, 0.105],
        [0.4, 0.185, 0.125],
        [0.3, 0.172, 0.122],
        [0.2, 0.162, 0.112],
        [0.08, 0.172, 0.118],
        [-0.03, 0.186, 0.13],
        [-0.12, 0.14, 0.07],
    ]
)
# Rows of distance from the base of the neck, half width and half depth.
HEAD_PROFILE = np.array(
    [
        [0.275, 0.01, 0.01],
        [0.25, 0.058, 0.068],
        [0.19, 0.084, 0.102],
        [0.12, 0.078, 0.098],
        [0.06, 0.058, 0.072],
        [-0.01, 0.055, 0.055],
    ]
)
# Rows of position along the limb, where each whole number is a joint, and radius.
ARM_PROFILE = np.array(
    [[-0.18, 0.02], [0, 0.058], [0.45, 0.053], [0.9, 0.041], [1.25, 0.043], [2, 0.026], [2.5, 0.038], [3, 0.012]]
)
LEG_PROFILE = np.array(
    [[-0.15, 0.07], [0.15, 0.1], [0.5, 0.088], [0.92, 0.06], [1.3, 0.062], [1.85, 0.036], [2.15, 0.052], [3, 0.028]]
)


@dataclass(frozen=True)
class Tube:
    """Elliptical rings along a path. Each row of radii is the radius along lateral_axis and that across it."""

    centers: Array
    radii: Array
    lateral_axis: Array
    texture_rows: slice


@dataclass(frozen=True)
class Body:
    tubes: list[Tube]
    # The nose, then pairs of shoulders, wrists, hips and ankles.
    keypoints: Array


def compute_direction(swing: float, spread: float) -> Array:
    swing, spread = math.radians(swing), math.radians(spread)
    return np.array([math.sin(spread), -math.cos(swing) * math.cos(spread), math.sin(swing) * math.cos(spread)])


def sample_lateral_axis(twist_deviation: float) -> Array:
    twist = random.gauss(0, twist_deviation)
    return np.array([math.cos(twist), random.gauss(0, 0.07), math.sin(twist)])


def sample_arm_joints(posture: Posture, shoulder: Array, side: int) -> Array:
    """Returns the shoulder, elbow, wrist and fingertips."""
    swing, spread = random.uniform(*posture.arm_swing), side * random.uniform(*posture.arm_spread)
    forearm = compute_direction(swing + random.uniform(*posture.elbow_bend), spread - side * random.uniform(0, 30))
    return np.cumsum([shoulder, 0.3 * compute_direction(swing, spread), 0.27 * forearm, 0.16 * forearm], axis=0)


def sample_leg_joints(posture: Posture, hip: Array, side: int) -> Array:
    """Returns the hip, knee, ankle and toes."""
    swing, spread = random.uniform(*posture.leg_swing), side * random.uniform(*posture.leg_spread)
    shin_swing = swing - random.uniform(*posture.knee_bend)
    thigh, shin = compute_direction(swing, spread), compute_direction(shin_swing, 0.7 * spread)
    foot = compute_direction(shin_swing + random.uniform(50, 95), side * random.uniform(0, 35))
    return np.cumsum([hip, 0.45 * thigh, 0.45 * shin, 0.21 * foot], axis=0)


def build_limb(joints: Array, profile: Array, girth: float, texture_rows: slice) -> Tube:
    positions, radii = profile[:, :1], profile[:, [1, 1]]
    bone_indices = positions[:, 0].astype(int).clip(0, len(joints) - 2)
    centers = joints[bone_indices] + (positions - bone_indices[:, None]) * np.diff(joints, axis=0)[bone_indices]
    return Tube(centers, girth * radii, np.array([1.0, 0, 0]), texture_rows)


def build_ponytail(head: Tube) -> Tube:
    path = np.array([[0, 0, -0.07], [0, -0.06, -0.16], [0, -0.2, -0.18], [0, -random.uniform(0.25, 0.42), -0.19]])
    path[:, 0] = path[:, 1] * random.gauss(0, 0.25)
    radii = np.array([[0.03, 0.03], [0.04, 0.035], [0.04, 0.025], [0.01, 0.01]])
    return Tube(head.centers[2] + path, radii, head.lateral_axis, slice(HEAD_ROWS.start, HEAD_ROWS.start + 3))


def sample_body() -> Body:
    (posture,) = random.choices(list(POSTURES.values()), [posture.frequency for posture in POSTURES.values()])
    lean, tilt, girth = random.uniform(*posture.lean), random.gauss(0, 6), random.uniform(0.86, 1.14)
    spine, shoulder_axis = compute_direction(180 - lean, tilt), sample_lateral_axis(0.2)

    heights = TORSO_PROFILE[:, :1]
    # The back rounds as the player leans.
    curvature = (lean / 130 + random.gauss(0, 0.1)) * heights * (heights - 0.52) * compute_direction(90 - lean, 0)
    torso_radii = girth * TORSO_PROFILE[:, 1:] * np.random.normal(1, 0.035, (len(heights), 2))
    torso = Tube(heights * spine + curvature, torso_radii, shoulder_axis, TORSO_ROWS)
    neck = compute_direction(180 - 0.5 * lean - random.gauss(5, 10), random.gauss(tilt, 6))
    head_radii = HEAD_PROFILE[:, 1:] * random.uniform(0.95, 1.2)
    head = Tube(torso.centers[0] + HEAD_PROFILE[:, :1] * neck, head_radii, sample_lateral_axis(0.5), HEAD_ROWS)

    arms = [sample_arm_joints(posture, 0.51 * spine + side * 0.18 * girth * shoulder_axis, side) for side in (-1, 1)]
    legs = [sample_leg_joints(posture, np.array([side * 0.095 * girth, 0, 0]), side) for side in (-1, 1)]
    tubes = [torso, head]
    tubes += [build_limb(joints, ARM_PROFILE, girth, ARM_ROWS) for joints in arms]
    tubes += [build_limb(joints, LEG_PROFILE, girth, LEG_ROWS) for joints in legs]
    if flip_coin(0.25):
        tubes.append(build_ponytail(head))
    nose = head.centers[3] + [0, 0, 0.1]
    pairs = [joints[index] for limbs in (arms, legs) for index in (0, 2) for joints in limbs]
    return Body(tubes, np.array([nose, *pairs]))
