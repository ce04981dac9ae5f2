import type { UseMutationResult } from '@tanstack/react-query';

import { updateFamily } from '../services/family';
import type { Family, FamilyUpdate } from '../types';
import { useFamily } from './useActiveProfile';
import { useApiMutation } from './useApiMutation';

export function useUpdateFamily(): UseMutationResult<Family, Error, Partial<FamilyUpdate>> {
  const { id, name, timezone } = useFamily();

  return useApiMutation({
    mutationFn: (changes: Partial<FamilyUpdate>) => updateFamily(id, { name, timezone, ...changes }),
    // A new time zone moves the due times.
    topics: ['family', 'instances'],
  });
}
