import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import {useStore} from 'zustand';

import {identifyServer} from '../api/discovery';
import type {ServerKind} from '../api/discovery';
import {parseServerAddress} from '../domain/serverAddress';
import type {ServerAddressProblem} from '../domain/serverAddress';
import {useRuntime} from './useRuntime';

const PROBLEM_MESSAGES: Record<
  ServerAddressProblem | Exclude<ServerKind, 'deskrover'>,
  string
> = {
  empty: 'Enter the address of your server.',
  malformed: 'Enter an address such as desk.example.com.',
  insecure:
    'Deskrover needs a secure address. Use https:// in place of http://.',
  unreachable:
    'Can’t reach this server. Check the spelling, your network or VPN, and that this device trusts its certificate.',
  unavailable: 'This server is not available right now. Try again shortly.',
  otherService: 'This address answers, but it is not a Deskrover server.',
};

export function useServerUrl(): string | null {
  return useStore(useRuntime().session.store, state => state.serverUrl);
}

/** The form that checks a typed address and stores it when a Deskrover server answers there. */
export function useServerAddressForm(
  onAccepted: () => void,
): FormikContextType<{address: string}> {
  const {services, session} = useRuntime();
  return useFormik({
    initialValues: {address: useServerUrl() ?? ''},
    onSubmit: async ({address}, {setFieldError}) => {
      const parsed = parseServerAddress(
        address,
        services.buildConfig.allowsHttp,
      );
      if ('problem' in parsed) {
        setFieldError('address', PROBLEM_MESSAGES[parsed.problem]);
        return;
      }
      const serverKind = await identifyServer(
        parsed.serverUrl,
        services.httpAdapter,
      );
      if (serverKind !== 'deskrover') {
        setFieldError('address', PROBLEM_MESSAGES[serverKind]);
        return;
      }
      onAccepted();
      session.store.setState({serverUrl: parsed.serverUrl});
    },
  });
}
