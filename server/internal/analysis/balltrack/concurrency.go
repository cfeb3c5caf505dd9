package balltrack

import (
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"
)

// mapConcurrently returns the arcs of all inputs, in the order of inputs.
func mapConcurrently[Input any](inputs []Input, findArcs func(Input) []*Arc) []*Arc {
	results := make([][]*Arc, len(inputs))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, input := range inputs {
		group.Go(func() error {
			results[index] = findArcs(input)
			return nil
		})
	}
	_ = group.Wait()
	return slices.Concat(results...)
}
