import useDirectoryStore from "./useDirectoryStore";

export default function useUser() {
  return useDirectoryStore((state) => state.user);
}
