/**
 * The least that lets the socket library's Java compile on a plain JDK, written from the names
 * that it imports and calls. Keys are qualified class names.
 */
export const STAND_IN_CLASSES: Record<string, string> = {
  // Classes that the tested paths execute.
  "android.content.Context": `class Context {
    public static final String CONNECTIVITY_SERVICE = "";
    public interface Resources {
      java.io.InputStream openRawResource(int id);
      int getIdentifier(String name, String type, String packageName);
    }
    public Resources getResources() { return null; }
    public String getPackageName() { return null; }
    public Object getSystemService(String name) { return null; }
  }`,
  "android.os.Build": `class Build {
    public static class VERSION { public static int SDK_INT = 36; }
    public static class VERSION_CODES { public static int O = 26, R = 30; }
  }`,
  "android.util.Base64": `class Base64 {
    public static int NO_WRAP;
    public static byte[] decode(String text, int flags) {
      return java.util.Base64.getDecoder().decode(text);
    }
    public static String encodeToString(byte[] bytes, int flags) {
      return java.util.Base64.getEncoder().encodeToString(bytes);
    }
  }`,
  "android.util.Log": "class Log { public static void e(String tag, String text, Throwable e) {} }",
  "com.facebook.react.bridge.Arguments": `class Arguments {
    public static WritableMap createMap() { return new WritableMap(); }
  }`,
  "com.facebook.react.bridge.Promise": `interface Promise {
    void resolve(Object value);
    void reject(Throwable error);
  }`,
  "com.facebook.react.bridge.ReactApplicationContext":
    "abstract class ReactApplicationContext extends ReactContext {}",
  "com.facebook.react.bridge.ReactContext": `abstract class ReactContext extends android.content.Context {
    public abstract <T> T getJSModule(Class<T> type);
  }`,
  "com.facebook.react.bridge.ReactContextBaseJavaModule": `abstract class ReactContextBaseJavaModule {
    public ReactContextBaseJavaModule(ReactApplicationContext context) {}
    public void initialize() {}
    public abstract String getName();
  }`,
  "com.facebook.react.bridge.ReadableArray": `record ReadableArray(String[] items) {
    public int size() { return items.length; }
    public String getString(int index) { return items[index]; }
  }`,
  "com.facebook.react.bridge.ReadableMap": `class ReadableMap {
    public final java.util.Map<String, Object> entries = new java.util.HashMap<>();
    public boolean hasKey(String key) { return entries.containsKey(key); }
    public boolean getBoolean(String key) { return (Boolean) entries.get(key); }
    public int getInt(String key) { return (Integer) entries.get(key); }
    public String getString(String key) { return (String) entries.get(key); }
    public ReadableArray getArray(String key) { return (ReadableArray) entries.get(key); }
    public ReadableMap getMap(String key) { return (ReadableMap) entries.get(key); }
  }`,
  "com.facebook.react.bridge.WritableMap": `class WritableMap extends ReadableMap {
    public void putBoolean(String key, boolean value) { entries.put(key, value); }
    public void putInt(String key, int value) { entries.put(key, value); }
    public void putString(String key, String value) { entries.put(key, value); }
    public void putMap(String key, ReadableMap value) { entries.put(key, value); }
  }`,
  "com.facebook.react.modules.core.DeviceEventManagerModule": `class DeviceEventManagerModule {
    public interface RCTDeviceEventEmitter { void emit(String name, Object body); }
  }`,

  // Classes that only the compiler needs.
  "android.annotation.SuppressLint": "@interface SuppressLint { String value(); }",
  "android.net.ConnectivityManager": `interface ConnectivityManager {
    class NetworkCallback {
      public void onAvailable(Network network) {}
      public void onUnavailable() {}
    }
    void requestNetwork(NetworkRequest request, NetworkCallback callback);
    void bindProcessToNetwork(Network network);
    Network[] getAllNetworks();
    NetworkCapabilities getNetworkCapabilities(Network network);
    LinkProperties getLinkProperties(Network network);
  }`,
  "android.net.LinkAddress": "interface LinkAddress { java.net.InetAddress getAddress(); }",
  "android.net.LinkProperties": `interface LinkProperties {
    java.util.List<LinkAddress> getLinkAddresses();
    java.net.Inet4Address getDhcpServerAddress();
  }`,
  "android.net.Network": "interface Network { void bindSocket(java.net.Socket socket); }",
  "android.net.NetworkCapabilities": `interface NetworkCapabilities {
    int TRANSPORT_CELLULAR = 0, TRANSPORT_WIFI = 1, TRANSPORT_ETHERNET = 2;
    boolean hasTransport(int type);
  }`,
  "android.net.NetworkRequest": `class NetworkRequest {
    public static class Builder {
      public void addTransportType(int type) {}
      public NetworkRequest build() { return null; }
    }
  }`,
  "android.system.ErrnoException": "class ErrnoException extends Exception { public int errno; }",
  "android.system.OsConstants": "class OsConstants { public static int ECONNREFUSED; }",
  "androidx.annotation.NonNull": "@interface NonNull {}",
  "androidx.annotation.Nullable": "@interface Nullable {}",
  "androidx.annotation.RawRes": "@interface RawRes {}",
  "com.facebook.react.bridge.ReactMethod": "@interface ReactMethod {}",
  "javax.annotation.Nullable": "@interface Nullable {}",
  "org.bouncycastle.util.io.pem.PemObject": "interface PemObject { byte[] getContent(); }",
  "org.bouncycastle.util.io.pem.PemReader": `class PemReader extends java.io.BufferedReader {
    public PemReader(java.io.Reader reader) { super(reader); }
    public PemObject readPemObject() { return null; }
  }`,
  "org.json.JSONObject": "class JSONObject {}",
};
