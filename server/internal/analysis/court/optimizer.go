package court

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
)

const (
	maxIterationCount = 25
	differenceStep    = 1e-6
	maxDamping        = 1e6
	// minRelativeImprovement is the decrease in cost under which the iteration stops.
	minRelativeImprovement = 1e-4
	// maxAngularStep limits one step of every parameter after the position.
	maxAngularStep        = 0.5
	minCameraHeightMeters = 0.1
)

// residualFunction appends the residuals at values. Their number must not depend on values.
type residualFunction func(residuals []float64, values parameters) []float64

// minimizeResiduals runs Levenberg-Marquardt with a forward-difference Jacobian, and returns the parameters and their
// sum of squared residuals.
func minimizeResiduals(appendResiduals residualFunction, values parameters) (parameters, float64) {
	residuals := appendResiduals(nil, values)
	cost, damping := floats.Dot(residuals, residuals), 1e-2
	var columns [parameterCount][]float64
	for range maxIterationCount {
		for index := range columns {
			shifted := values
			shifted[index] += differenceStep
			columns[index] = appendResiduals(columns[index][:0], shifted)
			floats.Sub(columns[index], residuals)
			floats.Scale(1/differenceStep, columns[index])
		}
		equations := newNormalEquations(&columns, residuals)
		previousCost := cost
		for ; damping < maxDamping; damping *= 10 {
			candidate := equations.applyStep(values, damping)
			residuals = appendResiduals(residuals[:0], candidate)
			if candidateCost := floats.Dot(residuals, residuals); candidateCost < cost && candidate[positionZ] > minCameraHeightMeters {
				values, cost, damping = candidate, candidateCost, damping/10
				break
			}
		}
		if previousCost-cost <= minRelativeImprovement*previousCost {
			break
		}
	}
	return values, cost
}

// normalEquations holds JᵀJ and Jᵀr of one linearization.
type normalEquations struct {
	hessian  *mat.SymDense
	gradient *mat.VecDense
}

func newNormalEquations(columns *[parameterCount][]float64, residuals []float64) normalEquations {
	equations := normalEquations{mat.NewSymDense(parameterCount, nil), mat.NewVecDense(parameterCount, nil)}
	for row := range columns {
		equations.gradient.SetVec(row, floats.Dot(columns[row], residuals))
		for column := row; column < parameterCount; column++ {
			equations.hessian.SetSym(row, column, floats.Dot(columns[row], columns[column]))
		}
	}
	return equations
}

// applyStep returns values after the damped Gauss-Newton step, or unchanged when the system is singular.
func (equations normalEquations) applyStep(values parameters, damping float64) parameters {
	damped := mat.NewSymDense(parameterCount, nil)
	damped.CopySym(equations.hessian)
	for index := range parameterCount {
		damped.SetSym(index, index, (1+damping)*damped.At(index, index)+damping*1e-6)
	}
	var factorization mat.Cholesky
	var step parameters
	if !factorization.Factorize(damped) || factorization.SolveVecTo(mat.NewVecDense(parameterCount, step[:]), equations.gradient) != nil {
		return values
	}
	floats.AddScaled(values[:], -1/max(1, floats.Norm(step[yaw:], math.Inf(1))/maxAngularStep), step[:])
	return values
}
