package batch_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"ttc/internal/platform/batch"
)

func TestRequestsShareWorkThatStartedAfterTheyCameAndKeepTheirOwnAnswers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		const requests, faulty = 900, 450
		type answer struct {
			key, input int
			startedAt  time.Time
		}
		var lock sync.Mutex
		var sizes []int
		batcher := batch.New(func(_ context.Context, key int, inputs []int) (answers []answer, err error) {
			lock.Lock()
			sizes = append(sizes, len(inputs))
			lock.Unlock()
			for _, input := range inputs {
				answers = append(answers, answer{key, input, time.Now()})
			}
			time.Sleep(300 * time.Millisecond)
			if slices.Contains(inputs, faulty) {
				return nil, errors.New("refused")
			}
			return answers, nil
		})

		var running sync.WaitGroup
		for i := range requests {
			time.Sleep(time.Millisecond)
			running.Go(func() {
				cameAt := time.Now()
				got, err := batcher.Do(t.Context(), i%2, i)
				if assert.Equal(t, i == faulty, err != nil) && err == nil {
					assert.Equal(t, []int{i % 2, i}, []int{got.key, got.input})
					assert.False(t, got.startedAt.Before(cameAt))
				}
			})
		}
		running.Wait()
		assert.Equal(t, 100, slices.Max(sizes))
		assert.Less(t, len(sizes), requests/5)
	})
}
