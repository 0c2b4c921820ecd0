import { hasPermission } from '@company-manager/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useMembership } from '../../api/session-hooks';
import { useAppNavigation } from '../../navigation/hooks';
import { PickerSheet, type PickerOptions } from './picker-sheet';
import type { PickerItem } from './picker-source';

/** Returns the function that opens a searchable picker, and the element that the caller must render. */
export function usePicker<Item extends PickerItem>(
  options: PickerOptions<Item>,
): { openPicker: () => void; sheet: ReactNode } {
  const { creation } = options.source;
  const navigation = useAppNavigation();
  const membership = useMembership();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const selectCreatedItem = useEffectEvent(options.onSelect);

  // While the creation form is open, the record that it saves becomes the selection.
  useEffect(() => navigation.addListener('focus', () => setIsCreating(false)), [navigation]);
  useEffect(() => {
    if (!isCreating) {
      return undefined;
    }
    return queryClient.getMutationCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        event.mutation.options.mutationKey?.[0] === creation?.routeName
      ) {
        selectCreatedItem(event.action.data as Item);
      }
    });
  }, [isCreating, creation?.routeName, queryClient]);

  function openCreationForm() {
    setIsCreating(true);
    creation?.openForm(navigation);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const canCreate = creation && hasPermission(membership, creation.permission);
  return {
    openPicker,
    sheet: isOpen && (
      <PickerSheet {...options} onCreate={canCreate ? openCreationForm : undefined} onClose={() => setIsOpen(false)} />
    ),
  };
}
