import type { Membership } from '@company-manager/contract';
import { hasPermission, type Permission } from '@company-manager/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/context';
import type { SessionState } from './session';

export const MembershipContext = createContext<Membership | undefined>(undefined);

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useServices().session.store, selectValue);
}

/** Returns the viewer's membership of the selected company. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) {
    throw new Error('useMembership requires a selected company');
  }
  return membership;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMembership(), permission);
}
